.dialog {
  --padding: clamp(20px, 4vw, 28px);
  width: 32rem;
  max-width: calc(100vw - 24px);
  max-height: calc(100dvh - 24px);
  padding: var(--padding);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-sheet);
  background: var(--color-surface);
  box-shadow: 0 24px 64px var(--color-shadow);
  color: var(--color-text);
  /* A dialog inherits from the element that renders it, such as a table cell or a notice. */
  font-size: 0.9375rem;
  font-weight: 400;
  font-variant-numeric: normal;
  text-align: left;
  white-space: normal;
  overscroll-behavior: contain;
  animation: enter 200ms ease-out;
  &[open] {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 20px;
  }
  &[data-wide='true'] {
    width: 64rem;
    /* The title is a merchant name. With large text on a phone, the limit keeps a word of 24 letters on one line. */
    > hgroup h2 {
      font-size: min(1.375rem, 7.25vw);
    }
  }
  @media (width >= 30rem) {
    dialog & {
      width: 27rem;
    }
  }
  &::backdrop {
    background: var(--color-scrim);
  }
  > hgroup {
    h2 {
      display: flow-root;
      font-size: min(1.375rem, 8.5vw);
      letter-spacing: -0.02em;
      /* Keeps the first line clear of the close button. */
      &::before {
        content: '';
        float: right;
        width: max(48px, 2.5rem);
        height: max(32px, 1.5rem);
      }
    }
    p {
      margin-top: 6px;
      color: var(--color-secondary);
    }
  }
  @media (width < 30rem) {
    width: 100%;
    max-width: 100%;
    margin-bottom: 0;
    border-width: 1px 0 0;
    border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  }
}
.closeButton {
  position: absolute;
  top: calc(var(--padding) - 4px);
  right: calc(var(--padding) - 4px);
}
.actions {
  display: flex;
  /* Stacked buttons have the main action on top, as in the phone app. */
  flex-wrap: wrap-reverse;
  justify-content: flex-end;
  gap: 8px;
  margin-top: 4px;
  @media (width < 30rem) {
    > * {
      flex-grow: 1;
    }
  }
}
@keyframes enter {
  from {
    opacity: 0;
    translate: 0 8px;
  }
}
