.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  max-width: 100%;
  min-height: 44px;
  padding: 4px 20px;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--background);
  color: var(--foreground);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  transition:
    background 160ms,
    scale 160ms;
  &:hover {
    background: color-mix(in srgb, var(--background), var(--foreground) 9%);
  }
  &:active {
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
    gap: 6px;
    padding-inline: 14px;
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
    padding: 0;
  }
  &:disabled {
    --foreground: var(--color-secondary);
    opacity: 0.7;
    pointer-events: none;
    &:not([data-variant='plain']) {
      --background: var(--color-muted);
    }
  }
  &[aria-disabled] {
    cursor: progress;
  }
}
.spinner {
  animation: spin 800ms linear infinite;
}
@keyframes spin {
  to {
    rotate: 360deg;
  }
}
