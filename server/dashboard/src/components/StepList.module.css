.list {
  display: grid;
  gap: 1rem 1.5rem;
  margin: 0;
  padding: 0;
  counter-reset: step;

  &[data-direction='row'] {
    grid-template-columns: repeat(auto-fit, minmax(12rem, 1fr));
  }

  li {
    display: flex;
    gap: 0.75rem;
    counter-increment: step;
  }

  li::before {
    content: counter(step);
    width: 1.75rem;
    height: 1.75rem;
    border-radius: 50%;
    background: var(--color-primary-tint);
    color: var(--color-primary);
    font-weight: 600;
    line-height: 1.75rem;
    text-align: center;
  }
}
