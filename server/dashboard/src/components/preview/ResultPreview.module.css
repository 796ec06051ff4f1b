.phone {
  width: 100%;
  max-width: 23rem;
  margin-inline: auto;
  overflow: hidden;
  border: 6px solid var(--color-device);
  border-radius: 2.25rem;
  background: var(--color-background);
  box-shadow: var(--shadow-floating);
  color: var(--color-text);
}

.header {
  padding: 1.75rem 1rem 2.5rem;
  background: var(--gradient-result-active);
  color: var(--color-on-header);
  text-align: center;
}

.badge {
  display: grid;
  place-items: center;
  width: 3.25rem;
  height: 3.25rem;
  margin: 0 auto 0.625rem;
  border-radius: 50%;
  background: var(--color-on-header);
  box-shadow: 0 0 0 6px color-mix(in srgb, var(--color-on-header) 22%, transparent);
  color: var(--color-result-active);
}

.pill {
  display: inline-flex;
  gap: 0.375rem;
  margin-top: 0.5rem;
  padding: 0.375rem 0.875rem;
  border-radius: 1rem;
  background: rgb(0 0 0 / 26%);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.25rem;
  text-align: start;
  overflow-wrap: anywhere;
}

.pill[data-tone='warning'] {
  background: #fbbf24;
  color: #3b1f02;
}

.pill svg {
  flex: none;
  width: 1rem;
  height: 1.25rem;
}

.sheet {
  margin-top: -1.5rem;
  padding: 0.75rem 0.75rem 1rem;
  border-radius: 1.5rem 1.5rem 0 0;
  background: var(--color-background);
}
