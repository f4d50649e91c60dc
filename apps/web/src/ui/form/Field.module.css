.field {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}
.label {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 8px;
  label {
    font-size: 0.875rem;
    font-weight: 500;
  }
}
.control {
  position: relative;
  > :is(input, select, textarea) {
    display: block;
    width: 100%;
    min-height: 48px;
    padding: 11px 14px;
    border: 1px solid var(--color-control-border);
    border-radius: var(--radius-field);
    appearance: none;
    background: var(--color-surface);
    font-size: 1rem;
    text-overflow: ellipsis;
    &::placeholder {
      color: var(--color-secondary);
    }
    &:focus-visible {
      outline-offset: -1px;
    }
    &[aria-invalid='true'] {
      border-color: var(--color-danger);
      outline-color: var(--color-danger);
    }
    &:disabled {
      border-color: var(--color-border);
      background: var(--color-background);
      color: var(--color-secondary);
    }
    &:not(:last-child) {
      padding-right: 2.75rem;
    }
  }
  /* An ellipsis after the dots would look like more of the password. */
  > input[type='password'] {
    text-overflow: clip;
  }
  > select {
    white-space: normal;
  }
  > textarea {
    min-height: calc(4lh + 24px);
    max-height: calc(10lh + 24px);
    field-sizing: content;
    resize: none;
  }
}
.trailing {
  position: absolute;
  inset: 0 2px 0 auto;
  display: grid;
  place-items: center;
  min-width: 2.75rem;
  color: var(--color-secondary);
  pointer-events: none;
  button {
    pointer-events: auto;
  }
}
.error {
  color: var(--color-danger);
  font-size: 0.8125rem;
  font-weight: 500;
}
