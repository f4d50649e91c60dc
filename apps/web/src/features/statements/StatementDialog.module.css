.breakdown {
  font-variant-numeric: tabular-nums;
  /* The last row is the sum of the others. */
  dl > :last-child > * {
    color: var(--color-text);
    /* With large text on a phone, the limit keeps the sum from outgrowing the title. */
    font-size: clamp(0.9375rem, 7vw, 1.125rem);
    font-weight: 600;
  }
}
