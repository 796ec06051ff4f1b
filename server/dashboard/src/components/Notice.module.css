.notice {
  display: flex;
  gap: 0.625rem;
  padding: 0.75rem;
  border-radius: var(--mantine-radius-md);
  font-weight: 500;
  text-align: start;
}
