body {
  background: var(--color-background);
  font-size: var(--mantine-font-size-sm);
  line-height: var(--mantine-line-height-sm);
  overflow-wrap: anywhere;
}

/* Replaces Mantine's scroll lock, whose <style> element has no CSP nonce. */
html:has([aria-modal='true']) {
  overflow: hidden;
}

svg {
  flex-shrink: 0;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::after {
    animation-duration: 0s !important;
    transition-duration: 0s !important;
  }
}
