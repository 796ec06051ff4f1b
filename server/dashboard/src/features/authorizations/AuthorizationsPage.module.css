.split {
  display: flex;
  align-items: flex-start;
}

.list {
  flex: 1;
  min-width: 0;
}

@media (width < 78em) {
  .list:has(+ aside) {
    display: none;
  }
}
