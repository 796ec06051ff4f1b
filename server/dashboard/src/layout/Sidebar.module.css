.sidebar {
  display: flex;
  gap: 1.5rem;
  background: var(--color-surface);
}

.brand {
  flex-shrink: 0;
}

.navigation {
  display: flex;
}

.link {
  display: flex;
  align-items: center;
  color: var(--color-text-secondary);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;

  &[aria-current] {
    color: var(--color-primary);
    font-weight: 600;
  }
}

.identity {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-width: 0;
}

.names {
  min-width: 0;
}

@media (width >= 60em) {
  .sidebar {
    position: sticky;
    top: 0;
    flex-direction: column;
    height: 100dvh;
    padding: 1.5rem 1rem;
    border-right: var(--border);
  }

  .brand {
    padding-inline: 0.5rem;
  }

  .navigation {
    flex: 1;
    flex-direction: column;
    gap: 0.25rem;
  }

  .link {
    gap: 0.75rem;
    padding: 0.875rem 1rem;
    border-radius: var(--mantine-radius-md);
    transition: background-color 120ms;

    &:hover {
      background: var(--color-hover);
    }

    &[aria-current] {
      background: var(--color-primary-tint);
    }
  }

  .privacyLink {
    align-self: flex-start;
    margin-bottom: -1rem;
    padding: 0.5rem 1rem;
  }

  .identity {
    padding: 1rem 0.25rem 0;
    border-top: var(--border);
  }
}

@media (width < 60em) {
  .sidebar {
    align-items: center;
    justify-content: space-between;
    height: var(--top-bar-height);
    padding-inline: 0.75rem 1rem;
    border-bottom: var(--border);
  }

  .navigation {
    position: fixed;
    inset: auto 0 0;
    z-index: 5;
    height: var(--tab-bar-height);
    border-top: var(--border);
    background: var(--color-surface);
  }

  .link {
    flex: auto;
    flex-direction: column;
    justify-content: center;
    gap: 0.25rem;
    font-size: 0.6875rem;
    outline-offset: -2px;

    &[aria-current]::before {
      content: '';
      position: absolute;
      top: 0;
      width: 1.75rem;
      height: 3px;
      border-radius: 0 0 3px 3px;
      background: var(--color-accent);
    }
  }

  /* The Account page has the same link. */
  .privacyLink {
    display: none;
  }

  .identity {
    flex-direction: row-reverse;
    text-align: end;
  }
}
