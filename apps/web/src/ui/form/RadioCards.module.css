.group {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 12rem), 1fr));
  gap: 12px;
  /* Three columns would leave the fourth option alone in its row. */
  @media (32rem <= width < 74rem) {
    &:has(> :nth-of-type(4):last-child) {
      grid-template-columns: repeat(2, minmax(0, 1fr));
    }
  }
}
.card {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding: 14px 16px;
  border-radius: var(--radius-control);
  box-shadow: inset 0 0 0 1px var(--color-border);
  cursor: pointer;
  transition: box-shadow 160ms;
  &:hover {
    box-shadow: inset 0 0 0 1px var(--color-control-border);
  }
  &:has(:checked) {
    box-shadow: inset 0 0 0 2px var(--color-primary);
  }
  &:has(:disabled) {
    background: var(--color-background);
    box-shadow: none;
    color: var(--color-secondary);
    cursor: not-allowed;
  }
  > span {
    min-width: 0;
  }
  small {
    display: block;
    margin-top: 2px;
  }
  input {
    flex: none;
    width: 1.25rem;
    height: 1.25rem;
    margin: 0;
    border: 1px solid var(--color-control-border);
    border-radius: 50%;
    appearance: none;
    &:checked {
      border: 0.375rem solid var(--color-primary);
    }
    &:disabled {
      border-color: var(--color-border);
    }
  }
}
