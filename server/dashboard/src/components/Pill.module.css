.pill {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  padding: 0.25rem 0.625rem;
  border-radius: var(--mantine-radius-xl);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  line-height: 1rem;
  white-space: nowrap;

  svg {
    margin-inline-start: -0.125rem;
  }
}
