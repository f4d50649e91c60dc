.region {
  position: fixed;
  inset: auto 8px 24px calc(var(--sidebar-width) + 8px);
  display: flex;
  justify-content: center;
  pointer-events: none;
}
.toast {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 0;
  padding: 6px 6px 6px 18px;
  border-radius: 1.7em;
  background: var(--color-primary);
  box-shadow: 0 8px 32px var(--color-shadow);
  color: var(--color-on-primary);
  font-weight: 500;
  pointer-events: auto;
  animation: enter 200ms ease-out;
  span {
    min-width: 0;
  }
  button[data-variant='plain'] {
    --foreground: var(--color-on-primary);
    outline-color: var(--color-on-primary);
  }
}
@keyframes enter {
  from {
    opacity: 0;
    translate: 0 8px;
  }
}
