.layout {
  --top-bar-height: 0rem;
  --tab-bar-height: 0rem;
  display: grid;
  grid-template-columns: 16.25rem minmax(0, 1fr);
  min-height: 100dvh;

  @media (width < 60em) {
    --top-bar-height: 3.75rem;
    --tab-bar-height: 4rem;
    display: block;
  }
}

.content {
  padding-bottom: var(--tab-bar-height);

  /* Prevents the bars at the bottom of the viewport from covering a focused control. */
  :is(a, button, input, textarea) {
    scroll-margin-bottom: calc(var(--tab-bar-height) + 6rem);
  }
}

.skipLink {
  position: fixed;
  top: 0.75rem;
  left: 0.75rem;
  z-index: 10;
  padding: 0.75rem 1.25rem;
  border-radius: var(--mantine-radius-xl);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-weight: 600;

  &:not(:focus) {
    translate: 0 -5rem;
  }
}
