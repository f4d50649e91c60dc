.card {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;
  padding: 16px clamp(16px, 2vw, 20px);
  border-radius: var(--radius-group);
  background: var(--color-surface);
  progress {
    flex: 1 1 12rem;
    min-width: 0;
    height: 8px;
    overflow: hidden;
    border: 0;
    border-radius: var(--radius-pill);
    appearance: none;
    background: var(--color-muted);
    /* Stripes fill the whole track, so that the bar suggests no percentage when motion is reduced. */
    &:indeterminate {
      --stripe-color: color-mix(in srgb, var(--color-primary) 40%, transparent);
      background-image: repeating-linear-gradient(-45deg, var(--stripe-color) 0 25%, transparent 0 50%);
      background-size: 16px 16px;
      animation: move-stripes 600ms linear infinite;
    }
    &:indeterminate::-moz-progress-bar {
      background: none;
    }
    &::-webkit-progress-bar {
      background: none;
    }
    &::-webkit-progress-value {
      border-radius: var(--radius-pill);
      background: var(--color-primary);
      transition: width 1s linear;
    }
    &::-moz-progress-bar {
      border-radius: var(--radius-pill);
      background: var(--color-primary);
    }
  }
}
.title {
  display: flex;
  flex: 3 1 18rem;
  gap: 12px;
  min-width: 0;
  > div {
    min-width: 0;
  }
  @media (width < 18rem) {
    > :first-child {
      display: none;
    }
  }
  h2 {
    font-size: inherit;
    letter-spacing: inherit;
    text-wrap: balance;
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
  min-width: 0;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}
.files:empty,
.notices:empty {
  display: none;
}
@keyframes move-stripes {
  to {
    background-position: 16px 0;
  }
}
