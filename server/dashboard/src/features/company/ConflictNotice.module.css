.changes {
  display: grid;
  gap: 0.25rem;
  margin-block: 0.5rem;
  padding-inline-start: 1.125rem;
  font-weight: 400;

  bdi {
    font-weight: 600;
  }
}
