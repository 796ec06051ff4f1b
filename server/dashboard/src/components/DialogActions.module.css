.footer {
  position: sticky;
  bottom: 0;
  z-index: 1;
  display: grid;
  gap: 0.75rem;
  margin: -0.25rem calc(-1 * var(--dialog-padding)) 0;
  padding: 0.75rem var(--dialog-padding) var(--dialog-padding);
  background: var(--mantine-color-body);
}

.actions {
  display: flex;
  flex-wrap: wrap-reverse;
  justify-content: flex-end;
  gap: 0.5rem;

  @media (width < 34em) {
    > * {
      flex-grow: 1;
    }
  }
}
