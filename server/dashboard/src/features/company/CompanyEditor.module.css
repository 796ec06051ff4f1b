.editor {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1.25rem 2rem;
}

.preview {
  margin: 0;

  figcaption {
    margin-bottom: 0.75rem;
    color: var(--color-text-secondary);
    font-weight: 500;
    text-align: center;
  }
}

@container page (width >= 52rem) {
  .editor {
    grid-template: auto 1fr / minmax(0, 1fr) 23rem;
  }

  .preview {
    position: sticky;
    top: 1.5rem;
    grid-area: 1 / 2 / span 2;
  }
}
