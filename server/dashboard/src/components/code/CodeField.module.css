input.codeInput {
  height: 4rem;
  border-radius: var(--mantine-radius-lg);
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.75em;
  text-align: center;
  text-indent: 0.75em;
}
