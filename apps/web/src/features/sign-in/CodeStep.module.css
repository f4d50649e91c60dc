.email {
  display: block;
  color: var(--color-text);
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
