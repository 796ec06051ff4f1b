.fieldColumn {
  width: 8rem;
}

.selectColumn {
  width: 41%;
}

.fields {
  th,
  td {
    padding-block: 0.5625rem;
  }

  th {
    background: none;
    color: var(--color-text);
    font-size: var(--mantine-font-size-sm);
  }
}

.select {
  padding-inline-start: 0.75rem;
  text-overflow: ellipsis;
}

.footer {
  padding: 0.75rem 1rem;
  border-top: var(--border);
}

@container page (width < 34rem) {
  .headings {
    display: none;
  }

  .fields {
    tr {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      gap: 0.375rem;
      padding: 0.75rem 1rem;
    }

    th,
    td {
      padding: 0;
    }
  }
}
