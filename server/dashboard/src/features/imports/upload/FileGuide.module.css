.sheet {
  overflow-x: auto;
  border: var(--border);
  border-radius: var(--mantine-radius-md);
  scrollbar-width: thin;

  table {
    width: 100%;
    border-collapse: collapse;
    border-style: hidden;
  }

  th,
  td {
    padding: 0.5rem 0.875rem;
    border: var(--border);
    text-align: start;
    white-space: nowrap;
  }

  th {
    background: var(--color-hover);
    font-weight: 600;
  }

  td:first-child {
    width: 2.5rem;
    background: var(--color-hover);
    color: var(--color-text-secondary);
    font-size: var(--mantine-font-size-xs);
    text-align: center;
  }
}
