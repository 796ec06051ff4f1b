.page {
  --page-width: 104rem;
  container: page / inline-size;
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  width: 100%;
  max-width: var(--page-width);
  /* Pages of every width start at the same edge, so the heading stays in place between them. */
  margin-left: max(0px, 50% - var(--page-width) / 2);
  padding: clamp(1rem, 2.2vw, 1.75rem);

  &[data-width='medium'] {
    max-width: 74rem;
  }

  &[data-width='narrow'] {
    max-width: 56rem;
  }
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 1rem;
}

.heading {
  flex: 1 1 16rem;
}

@container page (width < 36rem) {
  .actions,
  .actions > * {
    flex-grow: 1;
  }
}
