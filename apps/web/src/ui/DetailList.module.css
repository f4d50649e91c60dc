.list {
  > div {
    display: flex;
    justify-content: space-between;
    gap: 24px;
    padding: 10px 0;
    & + div {
      border-top: 1px solid var(--color-border);
    }
  }
  dt {
    color: var(--color-secondary);
  }
  dd {
    font-variant-numeric: tabular-nums;
    font-weight: 500;
    text-align: right;
    white-space: pre-line;
    overflow-wrap: anywhere;
  }
}
