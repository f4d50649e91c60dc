.select {
  position: relative;
  display: inline-flex;
  align-items: center;
  color: var(--color-secondary);
  font-size: 0.875rem;
  font-weight: 500;
  svg {
    position: absolute;
    left: 10px;
    pointer-events: none;
  }
  select {
    min-height: 44px;
    padding: 0 10px 0 calc(10px + 1.625rem);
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
