/* A phone draws neither synthetic bold on top of a bold font file nor a focus ring inside a field. */
* {
  font-synthesis: none;
}
input,
textarea {
  outline: none;
}
#root {
  max-width: 480px;
  margin: 0 auto;
}
