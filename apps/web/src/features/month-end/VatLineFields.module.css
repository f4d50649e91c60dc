.lines {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}
.columnTitles,
.line {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr) max(44px, 2rem);
  align-items: start;
  gap: 8px;
}
.columnTitles {
  margin-bottom: -4px;
}
.line > button {
  margin-top: 2px;
}
.unit {
  justify-self: end;
  margin-right: 12px;
}
@media (width < 18rem) {
  /* The titles of the stacked fields share one line, as in a table. */
  .columnTitles {
    display: flex;
    flex-wrap: wrap;
    gap: 0 12px;
    > :last-child::before {
      content: '·';
      margin-right: 12px;
    }
  }
  .line {
    grid-template-columns: minmax(0, 1fr) auto;
    margin-bottom: 8px;
    > :nth-child(2) {
      grid-area: 2 / 1;
    }
  }
  .line + .line {
    padding-top: 16px;
    border-top: 1px solid var(--color-border);
  }
}
.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  small {
    flex: 1 1 10rem;
  }
  [data-unbalanced='true'] {
    color: var(--color-warning);
    font-weight: 500;
  }
}
