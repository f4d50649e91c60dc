.switcher {
  display: flex;
  align-items: center;
  justify-content: space-between;
  max-width: 100%;
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  strong {
    width: 8.5em;
    text-align: center;
  }
  button:disabled {
    opacity: 0.35;
  }
}
