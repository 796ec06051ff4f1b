/* Keeps a focused control from scrolling in behind the bar. */
html:has(.bar) {
  scroll-padding-bottom: 10rem;
}

.bar {
  position: sticky;
  bottom: calc(var(--tab-bar-height) + 0.75rem);
  z-index: 2;
  display: grid;
  align-content: center;
  gap: 0.75rem;
  min-height: calc(var(--control-height) + 1.625rem);
  padding: 0.75rem 1rem;
  border: 1px solid var(--color-input-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  /* Hides the rows that scroll past the bar's edges. */
  box-shadow:
    0 0 0.5rem 0.75rem var(--color-background),
    0 0.5rem 0 0.5rem var(--color-background);
}

.actions {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-width: 0;
}

.summary {
  flex: 1;
}

.progress {
  height: 0.375rem;
  overflow: hidden;
  border-radius: var(--mantine-radius-sm);
  background: var(--color-primary-tint);

  &::after {
    content: '';
    display: block;
    width: 40%;
    height: 100%;
    border-radius: inherit;
    background: var(--color-accent);
    animation: slide 1.4s ease-in-out infinite;
  }
}

@container page (width < 44rem) {
  .actions[data-has-question='false'] {
    .summary {
      display: none;
    }

    .issueButton {
      flex-grow: 1;
      padding-inline: 0.5rem;
    }
  }
}

@keyframes slide {
  from {
    translate: -100%;
  }

  to {
    translate: 250%;
  }
}
