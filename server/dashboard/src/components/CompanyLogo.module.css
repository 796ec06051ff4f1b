/* White in both color schemes, so that a dark, transparent logo stays visible. */
.image {
  padding: 10%;
  border: var(--border);
  border-radius: inherit;
  background: var(--mantine-color-white);
  object-fit: contain;
}
