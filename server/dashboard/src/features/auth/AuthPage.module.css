.page {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
  min-height: 100dvh;
  background: var(--color-surface);
}

.header {
  padding: 1.25rem 1.25rem 3rem;
  background: var(--gradient-header);
  color: var(--color-on-header);
}

.headline {
  margin: 0.5rem 0 0 0.25rem;
  color: var(--color-on-header-secondary);
  font-size: 1rem;
}

.summary,
.illustration {
  display: none;
}

.main {
  display: flex;
  justify-content: center;
  margin-top: -1.5rem;
  padding: 2rem 1.5rem;
  border-radius: 1.5rem 1.5rem 0 0;
  background: var(--color-surface);
}

.title {
  margin-bottom: 0.25rem;
  font-weight: 700;
}

@media (width >= 60em) {
  .page {
    grid-template: 1fr / repeat(2, minmax(0, 1fr));
  }

  .header {
    position: sticky;
    top: 0;
    display: flex;
    flex-direction: column;
    gap: 2.5rem;
    height: 100dvh;
    padding: 2rem 2.5rem 0;
    overflow: hidden;
  }

  .introduction {
    margin-top: auto;
    text-align: center;
  }

  .headline {
    margin: 0;
    color: inherit;
    font-size: 2rem;
    font-weight: 700;
    line-height: 1.25;
    text-wrap: balance;
  }

  .summary {
    display: block;
    max-width: 28rem;
    margin: 0.75rem auto 0;
    color: var(--color-on-header-secondary);
    font-size: 1rem;
    line-height: 1.5;
  }

  .illustration {
    display: block;
    margin-bottom: -6.375rem;
  }

  .main {
    align-items: center;
    margin-top: 0;
  }
}
