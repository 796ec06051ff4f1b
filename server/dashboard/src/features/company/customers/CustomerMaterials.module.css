.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(13.5rem, 1fr));
  gap: 1.25rem 1rem;
}

.tile {
  display: flex;
  flex-direction: column;
}

.thumbnail {
  display: flex;
  justify-content: center;
  margin-bottom: 0.75rem;
  padding: 1rem;
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-background);

  > * {
    height: 11rem;
    border-radius: 0.25rem;
    background: white;
    box-shadow: var(--mantine-shadow-sm);
  }
}
