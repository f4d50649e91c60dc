.tile,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: var(--radius-icon);
  background: var(--color-accent);
  color: var(--color-on-accent);
}
.tile[data-tone] {
  background: var(--tone-background);
  color: var(--tone);
}
.tile[data-large='true'] {
  width: 3.5rem;
  height: 3.5rem;
  border-radius: var(--radius-control);
  font-size: 1.25rem;
}
.avatar {
  border-radius: 50%;
  font-size: 0.875rem;
  font-weight: 600;
}
