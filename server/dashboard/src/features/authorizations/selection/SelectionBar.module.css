/* Before the table in the tab order, but drawn after it, so that the rows never shift. */
.bar {
  position: sticky;
  bottom: calc(var(--tab-bar-height) + 0.75rem);
  z-index: 2;
  order: 1;
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem 0.5rem;
  width: min(100% - 1rem, 52rem);
  margin: 0 auto 0.75rem;
  padding: 0.5rem;
  border: 1px solid var(--color-primary);
  border-radius: 2rem;
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
  animation: slide-up 160ms ease-out;

  /* Focusing a control with a scroll margin would scroll the page under this sticky bar. */
  button[type] {
    scroll-margin-bottom: 0;
  }

  :global(.mantine-Button-root) {
    padding-inline: 0.875rem;

    @container page (width < 27rem) {
      padding-inline: 0.5rem;
      font-size: var(--mantine-font-size-xs);
    }
  }

  @container page (width < 48rem) {
    [data-position='left'] {
      display: none;
    }
  }

  @container page (width < 27rem) {
    [data-position='right'] {
      display: none;
    }
  }
}

.summary {
  flex-grow: 100;
}

.actions,
.actions > button {
  flex-grow: 1;
}

@keyframes slide-up {
  from {
    translate: 0 1rem;
  }
}
