.card {
  padding: clamp(1rem, 3vw, 1.5rem);
  border: var(--border);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
}
