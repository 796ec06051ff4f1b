.preview {
  padding: clamp(0.75rem, 3vw, 2rem);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-primary-tint);

  figure {
    max-width: 30rem;
    margin: 0 auto;
    box-shadow: var(--shadow-floating);
  }
}

.printout {
  display: none;
}

@page leaflet {
  size: A5 portrait;
  margin: 0;
}

@media print {
  body:has(> .printout) {
    page: leaflet;
    background: white;

    > :not(.printout) {
      display: none;
    }
  }

  .printout {
    display: block;
    width: 148mm;
    margin-inline: auto;
  }
}
