.pager {
  display: flex;
  align-items: center;
  padding: 0.25rem 0.25rem 0.25rem 1rem;
  border-top: var(--border);

  button:disabled {
    background: none;
    opacity: 0.4;
  }
}
