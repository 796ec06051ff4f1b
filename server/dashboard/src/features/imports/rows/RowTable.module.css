.container {
  /* Shares its top border with the tabs above it. */
  margin-top: -1px;
  scroll-margin-top: 5rem;
}

.numberColumn {
  color: var(--color-text-secondary);
  white-space: nowrap;
}

@container page (width >= 44rem) {
  .numberColumn {
    width: 4.25rem;
  }

  .roleColumn {
    width: 19%;
  }

  .expiresColumn {
    width: 7.75rem;
  }

  .statusColumn {
    width: 27%;
  }
}

/* A review needs every value, so a narrow page stacks the cells instead of hiding some. */
@container page (width < 44rem) {
  .container tr {
    display: grid;
    grid-template-columns: minmax(1.75rem, auto) minmax(0, 1fr) fit-content(35%);
    gap: 0.375rem 0.5rem;
    padding: 0.75rem 1rem;
  }

  .container :is(th, td) {
    padding: 0;
  }

  .container thead {
    background: var(--color-hover);
  }

  .container th:nth-child(n + 3) {
    display: none;
  }

  .roleColumn {
    grid-column: 2;
  }

  .nameColumn,
  .statusColumn {
    grid-column: 2 / -1;
  }
}
