.heading {
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.list {
  display: grid;
  gap: 1rem;
  margin: 0.75rem 0 0;
  padding: 0;

  li {
    position: relative;
    display: flex;
    gap: 0.75rem;
  }

  li:not(:last-child)::before {
    content: '';
    position: absolute;
    inset: 2.25rem auto -0.75rem calc(1rem - 0.5px);
    border-left: var(--border);
  }

  svg {
    width: 1rem;
  }
}
