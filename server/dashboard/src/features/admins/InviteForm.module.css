.fields {
  display: grid;
  gap: 0.75rem 0.5rem;

  @container page (width >= 32rem) {
    grid-template-columns: 1fr auto;

    /* Level with the input, below its label. */
    > button {
      margin-top: 1.625rem;
    }
  }
}
