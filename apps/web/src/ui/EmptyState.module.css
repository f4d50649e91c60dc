.emptyState {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: center;
  justify-items: center;
  gap: 20px;
  padding: 56px clamp(16px, 4vw, 24px);
  border-radius: var(--radius-group);
  background: var(--color-surface);
  text-align: center;
  text-wrap: balance;
  > [role] {
    max-width: min(100%, 26rem);
  }
  p {
    margin-top: 4px;
    color: var(--color-secondary);
  }
}
.illustration {
  position: relative;
  width: 140px;
  height: 100px;
  > span {
    position: absolute;
    display: grid;
    place-items: center;
    width: 112px;
    aspect-ratio: 1.586;
    border-radius: 10px;
    font-size: 22px;
  }
}
.backCard {
  composes: physical from './face.module.css';
  top: 6px;
  left: 2px;
  rotate: -10deg;
}
.frontCard {
  composes: virtual from './face.module.css';
}
.errorCard {
  composes: locked from './face.module.css';
}
.frontCard,
.errorCard {
  right: 2px;
  bottom: 4px;
  box-shadow: 0 6px 16px var(--color-shadow);
  rotate: 5deg;
}
