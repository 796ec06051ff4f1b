.actions {
  display: flex;
  flex-wrap: wrap-reverse;
  justify-content: flex-end;
  gap: 0.5rem;
  margin-top: 0.5rem;

  @media (width < 34em) {
    > * {
      flex-grow: 1;
    }
  }
}
