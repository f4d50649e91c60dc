.saveBar {
  position: sticky;
  bottom: 16px;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 8px 16px;
  padding: 10px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-sheet);
  background: var(--color-surface);
  /* The second shadow covers the content that would show below the bar. */
  box-shadow:
    0 8px 32px var(--color-shadow),
    0 32px 0 4px var(--color-background);
  @media (height < 30rem) {
    position: static;
  }
  > :first-child {
    flex: 999 1 7rem;
    font-size: 0.875rem;
  }
  /* Fills the row once it wraps below the text. */
  > button[type='submit'] {
    flex-grow: 1;
  }
  > small {
    padding-left: 14px;
  }
  > [data-tone]:first-child {
    flex-basis: 16rem;
  }
}
/* With this sentence, the bar would cover much of a narrow window. The exports page has it too. */
.nextExport {
  @media (width < 30rem) {
    display: none;
  }
}
/* Keeps a focused control clear of the bar. Scroll padding on the page would also scroll for the bar's own button. */
form:has(> .saveBar) > section :is(input, select, button) {
  scroll-margin-bottom: 7rem;
}
