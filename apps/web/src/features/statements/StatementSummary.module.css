.summary {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 20rem), 1fr));
  gap: 16px;
  > div {
    border-radius: var(--radius-group);
  }
}
.balance {
  composes: physical from '../../ui/face.module.css';
  display: grid;
  grid-template-rows: auto 1fr auto;
  gap: 8px;
  min-height: 11rem;
  padding: 24px;
  h2 {
    color: var(--color-secondary);
    font: inherit;
  }
}
.amount {
  font-size: clamp(1.75rem, 9vw, 2.5rem);
  font-weight: 600;
  line-height: 1.15;
  letter-spacing: -0.025em;
}
.breakdown {
  padding: 12px 24px;
  background: var(--color-surface);
}
