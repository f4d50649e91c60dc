.entries {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  li {
    max-width: 100%;
  }
}
