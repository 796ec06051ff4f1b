.lines {
  margin-block: -0.625rem -0.25rem;
}

.line {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: var(--control-height);
  padding-block: 0.5rem;
  font-weight: 500;

  svg {
    color: var(--color-primary);
  }
}

.group {
  border-top: var(--border);

  summary {
    border-radius: var(--mantine-radius-sm);
    cursor: pointer;
    list-style: none;

    &::-webkit-details-marker {
      display: none;
    }
  }
}

.chevron {
  margin-inline-start: auto;
  transition: rotate 120ms;

  [open] > summary > & {
    rotate: 180deg;
  }
}

.people {
  margin-bottom: 0.75rem;
  border: var(--border);
  border-radius: var(--mantine-radius-md);
}

.person {
  padding: 0.625rem 0.75rem;

  & + & {
    border-top: var(--border);
  }
}
