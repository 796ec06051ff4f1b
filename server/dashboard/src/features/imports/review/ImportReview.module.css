.cards {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1rem;
}

/* Aligns these cards' titles with that of the columns card beside them. */
.aside > section {
  padding: 1rem;
}

@container page (width >= 58rem) {
  .cards {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }
}
