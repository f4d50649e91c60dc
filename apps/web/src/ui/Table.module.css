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
    &:first-child {
      overflow-wrap: anywhere;
    }
    &:not(:first-child) {
      white-space: nowrap;
    }
    small {
      display: block;
    }
  }
  tbody tr {
    position: relative;
    isolation: isolate;
    transition: background 160ms;
    &:has(.rowButton):hover {
      background: color-mix(in srgb, var(--color-muted) 50%, transparent);
    }
  }
  /* A column of buttons is as narrow as its content. */
  @container (width >= 38rem) {
    td:has(> .actionsCell) {
      width: 0;
    }
  }
  @container (width < 58rem) {
    [data-min-table-width='extra-wide'] {
      display: none;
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
    /* Each row sizes its own two cells, and the second moves down before a word in the first has to break. */
    table,
    thead,
    tbody {
      display: block;
    }
    tr {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 8px 12px;
      padding: 12px 16px;
    }
    tbody tr {
      min-height: 64px;
      border-top: 1px solid var(--color-border);
    }
    tr > :is(th, td):is(:first-child, :last-child) {
      max-width: 100%;
      height: auto;
      padding: 0;
      border: 0;
    }
    tr > td:first-child,
    tr > th:first-child {
      flex: 1 1 7rem;
      overflow-wrap: break-word;
    }
    [data-aligned-right='true']:not(:has(.actionsCell)) {
      margin-left: auto;
    }
  }
  /* Without the icons, a row's title and its amount share their first line. */
  @container (width < 24rem) {
    tr {
      align-items: flex-start;
    }
  }
  /* Only large text makes a table this narrow. Its rows then stack. */
  @container (width < 15rem) {
    td[data-aligned-right='true']:last-child {
      flex-basis: 100%;
      text-align: left;
    }
    /* The titles of the stacked cells share one line. */
    tr > th:first-child {
      flex: none;
    }
    th[data-aligned-right='true']:last-child {
      margin-left: 0;
      &::before {
        content: '·' / '';
        margin-right: 12px;
      }
    }
  }
}
.titleCell {
  display: flex;
  align-items: center;
  gap: 12px;
  > div {
    min-width: 0;
  }
  @container (width < 24rem) {
    > :first-child:not(:only-child) {
      display: none;
    }
  }
}
.title,
.rowButton {
  font-weight: 500;
  hyphens: auto;
  hyphenate-limit-chars: 18;
}
/* A detail stays beside the title while there is room. */
.title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 8px;
  > .narrowDetail {
    max-width: 100%;
    margin-top: 0;
  }
}
.rowButton {
  max-width: 100%;
  padding: 0;
  border: 0;
  background: none;
  text-align: left;
  overflow-wrap: inherit;
  cursor: pointer;
  &::after {
    content: '';
    position: absolute;
    z-index: 1;
    inset: 0;
  }
}
.actionsCell {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 8px;
  white-space: normal;
  > button {
    /* Above the click area of the row's own button. */
    z-index: 2;
    white-space: nowrap;
  }
  /* The label of a plain button ends at the edge of the column. */
  @container (width >= 15rem) {
    > button[data-variant='plain'] {
      margin-right: -8px;
      padding-inline: 8px;
    }
  }
  @container (width < 38rem) {
    flex-wrap: wrap;
    justify-content: flex-start;
  }
}
.narrowDetail {
  display: block;
  &:has(> *) {
    margin-top: 4px;
  }
  &:empty {
    display: none;
  }
  > * + * {
    margin-left: 6px;
  }
  strong {
    color: var(--color-text);
    font-size: 0.9375rem;
  }
  @container (width >= 38rem) {
    &[data-hidden-from='medium'] {
      display: none;
    }
  }
  @container (width >= 54rem) {
    display: none;
  }
}
