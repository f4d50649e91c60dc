.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 0;
  padding: 12px clamp(16px, 2vw, 20px);
  border-radius: var(--radius-control);
  background: var(--tone-background);
  color: var(--tone);
  font-size: 0.875rem;
  font-weight: 500;
  /* The spinner shows the progress, so the notice needs no colour. */
  &[data-tone='progress'] {
    background: var(--color-surface);
    color: var(--color-text);
  }
  > p {
    display: flex;
    flex: 1 1 16rem;
    gap: 10px;
    min-width: 0;
    svg {
      margin-top: 0.075em;
      @media (width < 18rem) {
        display: none;
      }
    }
    span {
      min-width: 0;
    }
  }
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  min-width: 0;
  /* Aligns with the text once the actions wrap below it. */
  margin-left: calc(1.25em + 10px);
  > :is(button, a)[data-variant='secondary'] {
    --background: var(--color-surface);
  }
  @media (width < 18rem) {
    margin-left: 0;
  }
}
.list {
  overflow: hidden;
  border-radius: var(--radius-group);
  background: var(--color-surface);
  &:empty {
    display: none;
  }
  > .notice {
    min-height: 60px;
    border-radius: 0;
    background: none;
    + .notice {
      border-top: 1px solid var(--color-border);
    }
    > p span {
      color: var(--color-text);
    }
    > .actions > :is(button, a)[data-variant='secondary'] {
      --background: var(--color-muted);
    }
  }
}
