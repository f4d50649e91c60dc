.steps {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  padding: 20px;
  border-radius: var(--radius-group);
  background: var(--color-surface);
  li {
    display: flex;
    gap: 14px;
  }
  p {
    min-width: 0;
  }
  small {
    display: block;
    font-size: 0.875rem;
  }
}
.marker {
  display: grid;
  flex: none;
  place-items: center;
  width: 2rem;
  height: 2rem;
  border-radius: 50%;
  background: var(--color-muted);
  font-size: 0.875rem;
  font-weight: 600;
  &[data-complete='true'] {
    background: var(--color-positive-background);
    color: var(--color-positive);
  }
  [aria-current='step'] > & {
    background: var(--color-primary);
    color: var(--color-on-primary);
  }
}
