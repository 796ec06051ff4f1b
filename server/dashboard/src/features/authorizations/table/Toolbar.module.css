.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;

  @container page (width < 35rem) {
    flex-wrap: nowrap;
    margin: -0.25rem -1rem;
    padding: 0.25rem 1rem;
    overflow-x: auto;
    scrollbar-width: thin;
  }
}

.chip {
  flex: none;
  height: calc(var(--control-height) - 0.5rem);
  padding-inline: 0.75rem;
  font-weight: 500;

  &[aria-pressed='false'] {
    color: var(--color-text);
  }
}

.chipLabel {
  gap: 0.375rem;
}

.sortButton {
  /* From this width, every sortable column has its header. */
  @container page (width >= 64rem) {
    display: none;
  }
}
