.actions {
  scroll-margin-bottom: calc(var(--tab-bar-height) + 1rem);

  @container page (width < 27rem) {
    > button {
      flex-grow: 1;
    }
  }
}
