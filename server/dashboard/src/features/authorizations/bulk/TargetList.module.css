.viewport {
  max-height: min(13.5rem, 27dvh);
  overflow-y: auto;
  border: var(--border);
  border-radius: var(--mantine-radius-lg);
  scrollbar-width: thin;

  &[data-tall] {
    max-height: 45dvh;
  }
}

.list {
  margin: 0;
  padding: 0;

  li {
    display: flex;
    align-items: center;
    gap: 0.5rem;
    padding: 0.375rem 0.875rem;
  }

  li + li {
    border-top: var(--border);
  }
}
