.breakdown {
  font-variant-numeric: tabular-nums;
  /* The last row is the sum of the others. */
  dl > :last-child > * {
    color: var(--color-text);
    font-size: 1.125rem;
    font-weight: 600;
  }
}
