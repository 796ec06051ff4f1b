.steps {
  display: flex;
  gap: 0.5rem;
  margin: 0;
  padding: 0;
  color: var(--color-text-secondary);
  font-weight: 500;
  white-space: nowrap;
  outline: none;

  li {
    display: flex;
    align-items: center;
    gap: 0.5rem;
  }

  li + li {
    flex-grow: 1;

    &::before {
      content: '';
      flex-grow: 1;
      width: 2.5cqw;
      border-top: 1px solid var(--color-input-border);
    }
  }

  [aria-current] {
    color: var(--color-text);
  }
}

.marker {
  display: grid;
  place-items: center;
  width: 1.5rem;
  height: 1.5rem;
  border-radius: 50%;
  background: var(--color-primary-tint);
  color: var(--color-primary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;

  [aria-current] > & {
    background: var(--color-primary);
    color: var(--color-on-primary);
  }
}
