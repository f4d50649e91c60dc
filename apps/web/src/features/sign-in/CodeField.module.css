.field {
  position: relative;
  display: flex;
  gap: 8px;
  span {
    display: grid;
    flex: 1;
    min-width: 0;
    place-items: center;
    height: min(4.25rem, 16vw);
    border: 1px solid var(--color-control-border);
    border-radius: var(--radius-field);
    background: var(--color-surface);
    font-size: 1.625rem;
    font-weight: 600;
    line-height: 1;
  }
  &:focus-within [data-current='true'] {
    outline: 2px solid var(--color-primary);
    outline-offset: -1px;
  }
  &:has(input[aria-invalid='true']) span[data-current] {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    font-size: 1rem;
    opacity: 0;
  }
}
