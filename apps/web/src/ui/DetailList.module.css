.list {
  > div {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 0 24px;
    padding: 10px 0;
    @media (width < 18rem) {
      flex-direction: column;
    }
    & + div {
      border-top: 1px solid var(--color-border);
    }
  }
  dt {
    color: var(--color-secondary);
  }
  dd {
    min-width: 0;
    font-weight: 500;
    white-space: pre-line;
  }
}
