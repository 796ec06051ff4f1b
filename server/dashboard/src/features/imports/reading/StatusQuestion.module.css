.status {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 0.75rem;
  padding-block: 0.625rem;
  border-top: var(--border);

  &:last-child {
    padding-bottom: 0;
  }
}

.meanings {
  display: flex;
  padding: 2px;
  border: 1px solid var(--color-input-border);
  border-radius: var(--mantine-radius-xl);
}

.meaning {
  position: relative;
  padding-inline: 0.875rem;
  border-radius: inherit;
  font-weight: 500;
  line-height: calc(var(--control-height) - 0.5rem);
  white-space: nowrap;

  &:hover {
    background: var(--color-primary-tint);
  }

  &:has(:checked) {
    background: var(--color-primary);
    color: var(--color-on-primary);
  }

  /* Invisible but for its focus ring. */
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
}
