.button {
  flex-shrink: 0;
}

@container page (width < 27rem) {
  .button[data-with-left-section] {
    width: var(--control-height);
    padding: 0;
  }

  .icon {
    margin: 0;
  }

  .label {
    display: none;
  }
}
