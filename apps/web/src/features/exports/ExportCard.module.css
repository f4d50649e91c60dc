.card {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;
  padding: 16px 20px;
  border-radius: var(--radius-group);
  background: var(--color-surface);
  progress {
    flex: 1 1 12rem;
    height: 8px;
    overflow: hidden;
    border: 0;
    border-radius: var(--radius-pill);
    appearance: none;
    background: var(--color-muted);
    &::-webkit-progress-bar {
      background: none;
    }
    &::-webkit-progress-value {
      background: var(--color-primary);
      transition: width 1s linear;
    }
    &::-moz-progress-bar {
      background: var(--color-primary);
    }
  }
}
.title {
  display: flex;
  flex: 1 1 18rem;
  align-items: center;
  gap: 12px;
  h2 {
    font-size: inherit;
    letter-spacing: inherit;
  }
}
.files {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.notices {
  display: grid;
  flex-basis: 100%;
  gap: 8px;
}
.files:empty,
.notices:empty {
  display: none;
}
