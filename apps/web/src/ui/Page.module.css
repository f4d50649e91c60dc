.page {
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
  margin-bottom: 12px;
  hgroup {
    flex: 1 1 14.5rem;
    min-width: 0;
  }
  hgroup p {
    margin-top: 4px;
    color: var(--color-secondary);
  }
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  max-width: 100%;
}
@media (width < 30rem) {
  .actions,
  .header .actions > * {
    flex-grow: 1;
  }
}
