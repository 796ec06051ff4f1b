.list {
  margin: 0 0 -0.75rem;
  padding: 0;
}

.row {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding-block: 0.75rem;
  border-top: var(--border);

  > button {
    flex: none;
    margin-right: -0.5rem;
    padding-inline: 0.75rem;
  }
}
