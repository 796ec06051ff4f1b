.comparison {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0.875rem;
  outline: none;
}

.figure {
  display: grid;
  align-content: start;
  gap: 0.375rem;
  margin: 0;
  font-weight: 500;
}

.tile {
  display: grid;
  place-content: center;
  gap: 0.5rem;
  width: 100%;
  aspect-ratio: 1;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-primary-tint);
  color: var(--color-primary);
  /* Uncropped, so that the admin approves nothing unseen. */
  object-fit: contain;
  text-align: center;
}
