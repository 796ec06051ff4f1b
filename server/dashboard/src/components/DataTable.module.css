.table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;

  tbody[inert] {
    opacity: 0.5;
    transition: opacity 150ms 200ms;
  }
}

:where(.table) {
  tr {
    border-top: var(--border);
  }

  th,
  td {
    padding: 0.6875rem 1rem 0.6875rem 0;
    text-align: start;

    &:where(:first-child) {
      padding-left: 1rem;
    }
  }

  th {
    background: var(--color-hover);
    color: var(--color-text-secondary);
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;
    white-space: nowrap;
  }
}
