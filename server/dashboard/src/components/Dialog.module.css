.content {
  --dialog-padding: 1.5rem;
  /* DialogActions has the bottom padding, and must not cover a focused field. */
  padding: var(--dialog-padding) var(--dialog-padding) 0;
  scroll-padding-bottom: 7rem;
  border: var(--border);
  border-radius: 1.5rem;
}

.header {
  display: flex;
  align-items: flex-start;
  gap: 0.75rem;
  margin: 0 -0.5rem 1rem 0;
}

.heading {
  align-self: center;
}

.title {
  font-size: var(--mantine-font-size-lg);
  font-weight: 600;
  line-height: var(--mantine-line-height-lg);
}

@media (width < 34em) {
  .inner {
    align-items: flex-end;
    padding: 0;
  }

  .content {
    --dialog-padding: 1.25rem;
    flex-basis: 100%;
    max-height: 96dvh;
    border-radius: 1.5rem 1.5rem 0 0;
  }
}
