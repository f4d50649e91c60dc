.frame {
  container-type: inline-size;
  overflow: hidden;
  border-radius: var(--radius-group);
  background: var(--color-surface);
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 12px;
    text-align: left;
    &:first-child {
      padding-left: clamp(12px, 3cqw, 20px);
    }
    &:last-child {
      padding-right: clamp(12px, 3cqw, 20px);
    }
    &[data-aligned-right='true'] {
      font-variant-numeric: tabular-nums;
      text-align: right;
    }
  }
  th {
    position: relative;
    padding-top: 16px;
    color: var(--color-secondary);
    font-size: 0.8125rem;
    font-weight: 500;
  }
  td {
    height: 64px;
    border-top: 1px solid var(--color-border);
    &:not(:first-child) {
      white-space: nowrap;
    }
    small {
      display: block;
    }
  }
  tbody tr {
    position: relative;
    transition: background 160ms;
    &:has(.rowButton):hover {
      background: color-mix(in srgb, var(--color-muted) 50%, transparent);
    }
  }
  @container (width < 54rem) {
    [data-min-table-width='wide'] {
      display: none;
    }
  }
  @container (width < 38rem) {
    [data-min-table-width='medium'] {
      display: none;
    }
  }
}
.titleCell {
  display: flex;
  align-items: center;
  gap: 12px;
  overflow-wrap: anywhere;
  @container (width < 24rem) {
    > :first-child:not(:only-child) {
      display: none;
    }
  }
}
.title,
.rowButton {
  font-weight: 500;
}
.rowButton {
  padding: 0;
  border: 0;
  background: none;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}
.actionsCell {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 8px;
  white-space: normal;
  button {
    white-space: nowrap;
  }
  @container (width < 38rem) {
    flex-direction: column;
    align-items: flex-end;
  }
}
.narrowDetail {
  display: block;
  margin-top: 4px;
  strong {
    color: var(--color-text);
    font-size: 0.9375rem;
  }
  @container (width >= 38rem) {
    display: none;
  }
}
