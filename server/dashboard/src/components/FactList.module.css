.list {
  display: grid;
  gap: 0.625rem;
  margin: 0;

  div {
    display: flex;
    justify-content: space-between;
    gap: 1.5rem;
  }

  dt {
    flex-shrink: 0;
    color: var(--color-text-secondary);
  }

  dd {
    margin: 0;
    font-weight: 500;
    text-align: end;
  }
}
