.select {
  position: relative;
  display: inline-flex;
  align-items: center;
  color: var(--color-secondary);
  font-size: 0.875rem;
  font-weight: 500;
  svg {
    position: absolute;
    left: 0.625rem;
    pointer-events: none;
  }
  select {
    min-height: 44px;
    padding: 0 10px 0 2.25rem;
    border: 0;
    border-radius: var(--radius-pill);
    appearance: none;
    background: var(--color-background);
    cursor: pointer;
    &:hover {
      background: var(--color-muted);
    }
  }
}
