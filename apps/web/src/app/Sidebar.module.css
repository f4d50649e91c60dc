.sidebar {
  position: fixed;
  inset: 0 auto 0 0;
  display: flex;
  flex-direction: column;
  width: var(--sidebar-width);
  padding: 32px 16px 16px;
  overflow-y: auto;
  border-right: 1px solid var(--color-border);
}
.bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 6px 12px 32px;
  @media (width >= 60rem) {
    > button[aria-expanded] {
      display: none;
    }
  }
}
.menu {
  display: grid;
  flex: 1;
  grid-template: 1fr / minmax(0, 1fr);
  gap: 8px;
}
.navigation {
  display: grid;
  align-content: start;
  gap: 4px;
  padding-bottom: 8px;
  a {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 2.75rem;
    padding: 0 12px;
    border-radius: var(--radius-icon);
    color: var(--color-secondary);
    font-weight: 500;
    text-decoration: none;
    overflow-wrap: anywhere;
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
.user {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px 0 0 12px;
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
  padding-left: 2px;
  > button[data-variant='plain'] {
    padding-inline: 8px;
    color: var(--color-secondary);
    font-weight: 500;
  }
}

@media (width < 60rem) {
  .sidebar {
    position: static;
    width: auto;
    padding: 0 12px;
    border-right: 0;
    border-bottom: 1px solid var(--color-border);
  }
  .bar {
    padding: 10px 0 10px 8px;
  }
  .menu {
    padding: 4px 0 12px;
    &[data-expanded='false'] {
      display: none;
    }
  }
}
