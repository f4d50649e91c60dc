/* The gradient and the ellipses of a card face. */
.face {
  position: relative;
  isolation: isolate;
  overflow: hidden;
  background: linear-gradient(135deg, var(--gradient-start), var(--gradient-end));
  &::before {
    content: '';
    position: absolute;
    inset: 0;
    z-index: -1;
    background: var(--pattern);
    mask: url('./card-pattern.svg') right bottom / var(--pattern-size, cover) no-repeat;
  }
}
.physical {
  composes: face;
  --gradient-start: var(--face-physical-gradient-start);
  --gradient-end: var(--face-physical-gradient-end);
  --pattern: var(--face-physical-pattern);
  --color-secondary: var(--face-physical-secondary);
  color: var(--face-physical-text);
}
.virtual {
  composes: face;
  --gradient-start: var(--face-virtual-gradient-start);
  --gradient-end: var(--face-virtual-gradient-end);
  --pattern: var(--face-virtual-pattern);
  color: var(--face-virtual-text);
}
.locked {
  composes: face;
  --gradient-start: var(--face-locked-gradient-start);
  --gradient-end: var(--face-locked-gradient-end);
  --pattern: var(--face-locked-pattern);
  color: var(--face-locked-text);
}
