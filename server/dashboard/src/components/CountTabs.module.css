.list {
  flex-wrap: nowrap;
  padding-inline: 0.375rem;
  overflow-x: auto;
  border-bottom: var(--border);
  scrollbar-width: thin;
}

.tab {
  padding: 1rem 0.625rem;
  border-radius: var(--mantine-radius-md);
  color: var(--color-text-secondary);
  font-weight: 500;
  line-height: 1.25rem;
  outline-offset: -4px;

  &:hover,
  &[data-active] {
    color: var(--color-text);
  }

  &[data-active]::after {
    content: '';
    position: absolute;
    inset: auto 0.625rem 0;
    height: 3px;
    border-radius: 3px 3px 0 0;
    background: var(--color-accent);
  }
}

.count {
  display: inline-block;
  min-width: 1.5rem;
  height: 1.25rem;
  margin-inline-start: 0.125rem;
  padding-inline: 0.4375rem;
  border-radius: var(--mantine-radius-xl);
  background: var(--color-primary-tint);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  text-align: center;
  vertical-align: top;

  &:empty {
    visibility: hidden;
  }

  [data-active] & {
    background: var(--color-primary);
    color: var(--color-on-primary);
  }
}
