.page,
.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  hgroup {
    flex: 1 1 16rem;
    min-width: 0;
  }
  hgroup p {
    margin-top: 4px;
    color: var(--color-secondary);
  }
}
.page > .header {
  margin-bottom: 12px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  max-width: 100%;
}
.panel {
  gap: 20px;
  padding: clamp(16px, 3vw, 24px);
  border-radius: var(--radius-group);
  background: var(--color-surface);
}
@media (width < 30rem) {
  .actions,
  .header .actions > * {
    flex-grow: 1;
  }
}
