.layout {
  --sidebar-width: 16rem;
  min-height: 100dvh;
  padding-left: var(--sidebar-width);
}
.sidebar {
  position: fixed;
  inset: 0 auto 0 0;
  width: var(--sidebar-width);
  padding: 32px 16px;
  border-right: 1px solid var(--color-border);
}
.brand {
  padding: 6px 12px 32px;
}
.skipLink {
  position: absolute;
  top: 4px;
  padding: 8px 12px;
  border-radius: var(--radius-small);
  background: var(--color-surface);
  &:not(:focus) {
    clip-path: inset(50%);
  }
}
.navigation {
  display: grid;
  gap: 4px;
  a {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 44px;
    padding: 0 12px;
    border-radius: var(--radius-icon);
    color: var(--color-secondary);
    font-weight: 500;
    text-decoration: none;
    white-space: nowrap;
    transition: background 160ms;
    &:hover {
      background: var(--color-muted);
    }
    &[aria-current] {
      background: var(--color-surface);
      box-shadow: 0 0 0 1px var(--color-border);
      color: var(--color-primary);
      font-weight: 600;
    }
  }
}
.content {
  max-width: 76rem;
  margin: 0 auto;
  padding: 32px 40px 64px;
}
.account {
  position: fixed;
  bottom: 0;
  left: 0;
  display: grid;
  gap: 8px;
  width: var(--sidebar-width);
  padding: 16px;
}
.user {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 0;
  padding: 16px 8px 0;
  border-top: 1px solid var(--color-border);
  p {
    min-width: 0;
  }
  strong,
  small {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
.accountActions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  button {
    padding: 0 8px;
    color: var(--color-secondary);
    font-weight: 500;
  }
}

@media (width < 60rem), (height < 32rem) {
  .layout {
    display: flex;
    flex-direction: column;
    padding: 0;
  }
  .sidebar {
    position: static;
    width: auto;
    padding: 20px 0 8px;
    border-right: 0;
    border-bottom: 1px solid var(--color-border);
  }
  .brand {
    padding: 0 20px 12px;
  }
  .navigation {
    display: flex;
    padding: 4px 20px;
    overflow-x: auto;
    scroll-padding: 20px;
    scrollbar-width: none;
    [aria-current] {
      scroll-initial-target: nearest;
    }
    a {
      gap: 8px;
      padding: 0 10px;
    }
  }
  .content {
    flex: 1;
    width: 100%;
    padding: 24px 20px 40px;
  }
  .account {
    position: static;
    width: auto;
    padding: 0 12px 16px;
  }
}
@media (width < 40rem) {
  .navigation svg {
    display: none;
  }
}
