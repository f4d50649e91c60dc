.badge {
  display: inline-block;
  max-width: 100%;
  padding: 0.23em 0.77em;
  /* A pill on one line, and a rounded rectangle when the text wraps. */
  border-radius: 1em;
  background: var(--tone-background);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 500;
  vertical-align: middle;
}
