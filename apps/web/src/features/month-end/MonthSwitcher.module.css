.switcher {
  display: flex;
  align-items: center;
  justify-content: space-between;
  max-width: 100%;
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  strong {
    flex: 0 1 auto;
    width: 8.5em;
    min-width: 0;
    text-align: center;
  }
}
