.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 0.5em;
  max-width: 100%;
  min-height: 44px;
  padding: 0.4em clamp(20px, 3vw, 1.33em);
  border: 0;
  /* A pill on one line, and a rounded rectangle when the label wraps. */
  border-radius: 1.7em;
  background: var(--background);
  color: var(--foreground);
  font-weight: 600;
  line-height: 1.25;
  overflow-wrap: anywhere;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  transition:
    background 160ms,
    scale 160ms;
  &:hover:not([aria-disabled]) {
    background: color-mix(in srgb, var(--background), var(--foreground) 9%);
  }
  &:active:not([aria-disabled]) {
    scale: 0.98;
  }
  &[data-variant='primary'] {
    --background: var(--color-primary);
    --foreground: var(--color-on-primary);
  }
  &[data-variant='secondary'] {
    --background: var(--color-muted);
    --foreground: var(--color-text);
  }
  &[data-variant='plain'] {
    --background: transparent;
    --foreground: var(--color-primary);
  }
  &[data-variant='danger'] {
    --background: var(--color-danger);
    --foreground: var(--color-on-danger);
  }
  &[data-size='small'] {
    gap: 0.43em;
    padding-inline: clamp(14px, 2vw, 1em);
    font-size: 0.875rem;
    @media (pointer: fine) {
      min-height: 36px;
    }
  }
  &[data-size='large'] {
    min-height: 54px;
    font-size: 1rem;
  }
  &[data-icon-only='true'] {
    aspect-ratio: 1;
    min-width: 36px;
    padding: 0.4em;
  }
  &[aria-disabled] {
    cursor: progress;
  }
  /* Without an icon to replace, the spinner covers the label, so the button keeps its size. */
  &[data-label-hidden='true'] {
    position: relative;
    color: transparent;
    > svg {
      position: absolute;
      color: var(--foreground);
    }
  }
  &[data-disabled='true'] {
    --foreground: var(--color-secondary);
    opacity: 0.7;
    cursor: not-allowed;
    &:not([data-variant='plain']) {
      --background: var(--color-muted);
    }
    &[data-icon-only='true'] {
      opacity: 0.35;
    }
  }
}
