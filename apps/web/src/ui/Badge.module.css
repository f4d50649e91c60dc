.badge {
  display: inline-block;
  max-width: 100%;
  padding: 0.23em 0.77em;
  overflow: hidden;
  border-radius: var(--radius-pill);
  background: var(--tone-background);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 500;
  text-overflow: ellipsis;
  vertical-align: middle;
  white-space: nowrap;
}
