.results li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  padding: 12px 0;
  border-top: 1px solid var(--color-border);
  overflow-wrap: anywhere;
  > :last-child {
    flex: none;
  }
  @media (width < 30rem) {
    flex-direction: column;
    align-items: flex-start;
  }
}
