/* A phone draws no focus ring around a text field, and no scroll bar that takes up width. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* react-native-web ignores thumbColor while a switch is on. The thumb is the input's previous sibling. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
