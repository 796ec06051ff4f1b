.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-inline: 1rem 0.125rem;
  border-radius: var(--mantine-radius-md);
  background: var(--color-primary-tint);
  color: var(--color-primary);
  font-weight: 500;

  &[data-variant='id'] {
    font-size: 1rem;
    font-weight: 600;
    letter-spacing: 0.1em;
  }
}

.value {
  padding-block: 0.625rem;
  user-select: all;
}
