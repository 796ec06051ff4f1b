.panel {
  position: sticky;
  top: 0;
  display: flex;
  flex: none;
  flex-direction: column;
  width: clamp(23.75rem, 24vw, 28rem);
  height: 100dvh;
  border-left: var(--border);
  outline: none;
  background: var(--color-surface);

  /* Focusing a control with a scroll margin would scroll the table beside this sticky panel. */
  button[type] {
    scroll-margin-bottom: 0;
  }

  @media (width < 78em) {
    width: 100%;
    height: calc(100dvh - var(--top-bar-height) - var(--tab-bar-height));
    border-left: 0;
  }
}

.closeButton {
  position: absolute;
  top: 1rem;
  right: 0.875rem;
  z-index: 1;

  &:not(:hover) {
    background: var(--color-surface);
  }
}

.body,
.footer {
  padding-inline: max(1.5rem, 50% - 18rem);

  @media (width < 34em) {
    padding-inline: 1rem;
  }
}

.body {
  position: relative;
  flex: 1;
  padding-block: 1.5rem;
  overflow-y: auto;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  padding-block: 1rem;
  border-top: var(--border);

  &:empty {
    display: none;
  }

  > button {
    flex: auto;
    padding-inline: 0.75rem;
  }
}
