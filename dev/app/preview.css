/* Makes the browser's text fields behave as a phone's do. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}
