/* A phone draws no focus ring around a text field and no scrollbar track. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
