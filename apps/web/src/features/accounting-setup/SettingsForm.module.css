.saveBar {
  position: sticky;
  bottom: 16px;
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 10px 10px 10px 24px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-sheet);
  background: var(--color-surface);
  box-shadow: 0 8px 32px var(--color-shadow);
  > :first-child {
    flex: 1;
    font-size: 0.875rem;
  }
}
/* Keeps a focused field clear of the bar. */
html:has(.saveBar) {
  scroll-padding-bottom: 7rem;
}
