.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 16px;
  border-radius: var(--radius-control);
  box-shadow: inset 0 0 0 1px var(--color-border);
  cursor: pointer;
  &:has(:checked) {
    box-shadow: inset 0 0 0 2px var(--color-primary);
  }
  input {
    flex: none;
    width: 1.25rem;
    height: 1.25rem;
    margin: 0;
    border: 1px solid var(--color-control-border);
    border-radius: 0.375rem;
    appearance: none;
    &:checked {
      display: grid;
      place-content: center;
      border-color: var(--color-primary);
      background: var(--color-primary);
    }
    &:checked::after {
      content: '';
      width: 0.375rem;
      height: 0.6875rem;
      margin-top: -0.125rem;
      border: solid var(--color-on-primary);
      border-width: 0 0.125rem 0.125rem 0;
      rotate: 45deg;
    }
  }
}
