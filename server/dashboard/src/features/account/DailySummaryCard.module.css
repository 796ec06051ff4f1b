/* Makes the touch target 44 px high. */
.body {
  padding-block: 0.4375rem;
}

.input:not(:checked) + .track {
  background: var(--color-input-border);
}

.thumb {
  background: var(--color-on-primary);
}
