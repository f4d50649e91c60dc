/* A phone draws no focus ring around a text field, and no scroll bar that takes up width. */
input,
textarea {
  outline: none;
}

/* react-native-web ignores selectionColor. */
::selection {
  background-color: #0e3b2e40;
}

@media (prefers-color-scheme: dark) {
  ::selection {
    background-color: #cdf26e40;
  }
}

/* The margin that FormScreen keeps below the caret on a phone. */
input,
textarea {
  scroll-margin-bottom: 64px;
}

/* iOS ends a field's overflowing text or placeholder with an ellipsis. */
input {
  text-overflow: ellipsis;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}

/* A phone's header truncates its title before the buttons. */
h1[aria-level='1'] {
  max-width: calc(100vw - 112px) !important;
}

/* react-native-web ignores thumbColor while a switch is on. The thumb is the input's previous sibling. */
div:has(+ input[role='switch']) {
  background-color: white !important;
  /* With the thumb on its own compositor layer, Chromium omits the scrim behind a sheet's rounded corners. */
  transform: none !important;
}

#push-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  padding: 14px 16px;
  border-radius: 22px;
  background: light-dark(#fff, #2b322e);
  box-shadow: 0 8px 32px rgb(0 0 0 / 25%);
  color: light-dark(#111714, #f1f4f0);
  color-scheme: light dark;
  font:
    15px/1.3 Inter_400Regular,
    system-ui;

  p {
    margin: 2px 0 10px;
  }

  button {
    margin-right: 6px;
    padding: 8px 14px;
    border: 0;
    border-radius: 18px;
    background: light-dark(#ecede7, #414a45);
    font: inherit;
    cursor: pointer;
  }
}
