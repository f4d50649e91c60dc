.layout {
  --sidebar-width: 16rem;
  min-height: 100dvh;
  padding-left: var(--sidebar-width);
}
.skipLink {
  position: fixed;
  top: 4px;
  left: 16px;
  z-index: 1;
  padding: 8px 12px;
  border-radius: var(--radius-small);
  background: var(--color-surface);
  &:not(:focus) {
    clip-path: inset(50%);
  }
}
.content {
  max-width: 76rem;
  margin: 0 auto;
  padding: 32px 40px 64px;
}
@media (width < 60rem) {
  .layout {
    --sidebar-width: 0px;
  }
  .content {
    padding: 24px 20px 40px;
  }
}
