.format,
.accounts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 22rem), 1fr));
  column-gap: 48px;
}
.format {
  align-items: start;
  row-gap: 16px;
}
.accounts {
  --field-width: 7.5rem;
  &[data-has-account-names='true'] {
    --field-width: 52%;
    grid-template-columns: repeat(auto-fill, minmax(min(100%, 30rem), 1fr));
  }
  li {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr) min(var(--field-width), 55%);
    align-content: start;
    align-items: start;
    gap: 12px;
    padding: 8px 0;
    border-top: 1px solid var(--color-border);
    font-weight: 500;
    hyphens: auto;
    /* The icon and the label stay level with the control when an error text appears below it. */
    > :first-child {
      margin-top: 2px;
    }
    > [aria-hidden] {
      align-content: center;
      min-height: 2.75rem;
    }
  }
  :is(input, select) {
    font-weight: 400;
    @media (width >= 18rem) {
      min-height: 2.75rem;
      padding-block: 8px;
    }
  }
  input {
    font-variant-numeric: tabular-nums;
  }
  @media (width < 30rem) {
    --field-width: 6.75rem;
    li {
      grid-template-columns: minmax(0, 1fr) var(--field-width);
      row-gap: 0;
    }
    li > :first-child {
      display: none;
    }
    &[data-has-account-names='true'] li {
      grid-template-columns: minmax(0, 1fr);
      row-gap: 6px;
      border-top: 0;
      > [aria-hidden] {
        min-height: 0;
      }
    }
  }
  /* Leaves more room for digits in the narrow field beside the label. */
  @media (18rem <= width < 30rem) {
    &[data-has-account-names='false'] input {
      padding-inline: 10px;
    }
  }
  @media (width < 18rem) {
    li {
      grid-template-columns: minmax(0, 1fr);
      row-gap: 6px;
      border-top: 0;
      > [aria-hidden] {
        min-height: 0;
      }
    }
  }
}
