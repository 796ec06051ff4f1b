.options {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  gap: 0.75rem;
}

.option {
  display: flex;
  align-items: center;
  gap: 1rem;
  padding: 1rem;
  border: 1px solid var(--color-input-border);
  border-radius: var(--mantine-radius-lg);
  transition: background-color 120ms;

  &:hover,
  &:active {
    border-color: var(--color-primary);
    background: var(--color-hover);
  }
}

.labels {
  display: grid;
  flex: 1;
}

.calendar {
  display: grid;
  flex: 0 0 3.5rem;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: var(--color-primary-tint);
  color: var(--color-primary);
  font-size: var(--mantine-font-size-xl);
  font-weight: 600;
  line-height: 2.5rem;
  text-align: center;

  span {
    background: var(--color-primary);
    color: var(--color-on-primary);
    font-size: var(--mantine-font-size-xs);
    line-height: 1.375rem;
    text-transform: uppercase;
  }
}
