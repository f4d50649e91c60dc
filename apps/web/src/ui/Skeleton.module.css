.rows {
  padding: 8px 20px;
  border-radius: var(--radius-group);
  background: var(--color-surface);
}
.row {
  display: grid;
  grid-template-columns: 40px 1fr 15%;
  align-items: center;
  gap: 12px;
  height: 64px;
  > :first-child {
    height: 40px;
    border-radius: var(--radius-icon);
  }
  > :nth-child(2) {
    width: 45%;
  }
}
.row > span,
.text {
  height: 0.9em;
  border-radius: var(--radius-small);
  background: var(--color-muted);
  animation: pulse 900ms alternate infinite;
}
.text {
  display: inline-block;
  width: 4em;
}
@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
