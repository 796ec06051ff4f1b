.choices {
  display: grid;
  gap: 0.5rem;
}

.choice {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  min-height: 3.125rem;
  padding: 0.5rem 1rem;
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  cursor: pointer;
  transition: background-color 120ms;

  &:hover {
    background: var(--color-hover);
  }

  &:has(:checked) {
    border-color: var(--color-primary);
    background: var(--color-primary-tint);
  }

  input {
    flex: none;
    width: 1.125rem;
    height: 1.125rem;
    margin: 0;
    accent-color: var(--color-primary);
  }
}
