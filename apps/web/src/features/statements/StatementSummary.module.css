.summary {
  --padding: clamp(16px, 2vw, 20px);
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 20rem), 1fr));
  gap: 16px;
  > div {
    border-radius: var(--radius-group);
  }
}
.balance {
  composes: physical from '../../ui/face.module.css';
  --color-muted: var(--face-physical-overlay);
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  gap: 8px;
  min-height: 11rem;
  padding: 20px var(--padding);
  h2 {
    color: var(--color-secondary);
    font: inherit;
  }
}
.amount {
  font-size: min(2.5rem, 10vw);
  font-weight: 600;
  line-height: 1.15;
  letter-spacing: -0.025em;
}
.breakdown {
  padding: 10px var(--padding);
  font-variant-numeric: tabular-nums;
  background: var(--color-surface);
}
