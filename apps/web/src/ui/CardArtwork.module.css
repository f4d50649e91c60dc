.artwork {
  position: relative;
  width: min(100%, 30rem, 56vh);
  aspect-ratio: 1.3;
  container-type: inline-size;
  > div {
    position: absolute;
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    width: 78%;
    aspect-ratio: 1.586;
    padding: 5cqw;
    border-radius: 4.5cqw;
    box-shadow:
      0 24px 48px var(--color-scrim),
      inset 0 0 0 1px var(--face-physical-overlay);
    font-size: 3.8cqw;
    font-weight: 500;
  }
  p {
    display: flex;
    justify-content: space-between;
    gap: 1em;
    &::after {
      content: '•••• ••••';
      flex: none;
      letter-spacing: 0.12em;
    }
  }
  strong,
  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
.physical {
  composes: physical from './face.module.css';
  top: 6%;
  left: 2%;
  rotate: -10deg;
  filter: brightness(1.35);
  > p:last-child {
    display: none;
  }
}
.virtual {
  composes: virtual from './face.module.css';
  right: 2%;
  bottom: 6%;
  rotate: 5deg;
}
