.lines {
  display: grid;
  gap: 8px;
  legend {
    margin-bottom: 6px;
    padding: 0;
    font-size: 0.875rem;
    font-weight: 500;
  }
}
.line {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr) auto;
  align-items: start;
  gap: 8px;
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
