.skeleton,
.skeleton > div {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.text,
.block,
.icon,
.avatar {
  background: var(--color-muted);
  animation: pulse 900ms alternate infinite;
}
.text {
  display: inline-block;
  max-width: 100%;
  height: 0.8em;
  border-radius: var(--radius-small);
}
.block {
  border-radius: var(--radius-field);
}
.icon,
.avatar {
  flex: none;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: var(--radius-icon);
}
.avatar {
  border-radius: 50%;
}
.rows {
  border-radius: var(--radius-group);
  background: var(--color-surface);
}
.header,
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 16px 20px;
  + .row {
    border-top: 1px solid var(--color-border);
  }
}
.header {
  padding-top: 20px;
  font-size: 0.8125rem;
}
.row {
  padding-block: 13px;
  &:only-child {
    padding-block: 16px;
  }
  > div {
    display: grid;
    flex: 2 1 4em;
    grid-template-columns: minmax(0, 1fr);
    gap: 0.5em;
    padding-block: 0.25em;
  }
}
/* A narrow table has no icons either. */
@media (width < 26.5rem) {
  .header ~ .row > :is(.icon, .avatar) {
    display: none;
  }
}
@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
