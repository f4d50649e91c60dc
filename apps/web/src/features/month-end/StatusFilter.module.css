.filter {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 12px;
  button {
    display: grid;
    grid-template: 1fr auto auto / minmax(0, 1fr);
    padding: clamp(14px, 2vw, 20px);
    border: 0;
    border-radius: var(--radius-group);
    background: var(--color-surface);
    text-align: left;
    cursor: pointer;
    transition: box-shadow 160ms;
    &:hover {
      box-shadow: inset 0 0 0 1px var(--color-control-border);
    }
    &[aria-pressed='true'] {
      box-shadow: inset 0 0 0 2px var(--color-primary);
    }
  }
  strong {
    margin-top: 10px;
    font-size: 1.75rem;
    line-height: 1.21;
    letter-spacing: -0.025em;
  }
  small {
    font-size: 0.875rem;
    font-variant-numeric: tabular-nums;
  }
  svg {
    color: var(--tone, var(--color-secondary));
  }
  @media (width < 44rem) {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  @media (width < 18rem) {
    grid-template-columns: minmax(0, 1fr);
    button {
      display: flex;
      flex-wrap: wrap;
      align-items: baseline;
      justify-content: space-between;
      gap: 0 12px;
    }
    .label {
      flex-basis: 100%;
    }
  }
}
.label {
  display: flex;
  justify-content: space-between;
  gap: 4px;
  color: var(--color-secondary);
  font-size: 0.875rem;
  font-weight: 500;
  hyphens: auto;
  overflow-wrap: anywhere;
}
