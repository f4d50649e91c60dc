.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  padding: clamp(16px, 3vw, 24px);
  border-radius: var(--radius-group);
  background: var(--color-surface);
  > hgroup p {
    margin-top: 4px;
    color: var(--color-secondary);
  }
}
