.page {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr) min(44vw, 44rem);
  min-height: 100dvh;
}
.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 10px;
  padding: 24px 32px;
  /* Offsets the padding of the language menu, which aligns it with the logo once it wraps. */
  > :last-child {
    margin-left: -10px;
  }
}
.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
  place-self: center;
  width: min(100%, 29rem);
  padding: 8px 20px 72px;
  hgroup p {
    margin-top: 8px;
    color: var(--color-secondary);
    font-size: 1rem;
  }
  /* An email address in the description. */
  hgroup p span {
    color: var(--color-text);
    font-weight: 500;
  }
  > [data-variant='plain'] {
    margin-top: -16px;
  }
}
.footer {
  color: var(--color-secondary);
  text-align: center;
  a {
    display: inline-block;
  }
}
.brandPanel {
  position: sticky;
  top: 12px;
  display: grid;
  grid-area: 1 / 2 / 3;
  grid-template-rows: 1fr auto;
  place-items: center;
  gap: 24px;
  height: calc(100dvh - 24px);
  margin: 12px 12px 12px 0;
  padding: 48px;
  overflow: hidden;
  border-radius: var(--radius-sheet);
  background: linear-gradient(
    150deg,
    var(--face-physical-gradient-start),
    var(--face-physical-gradient-end) 80%
  );
  color: var(--face-physical-text);
  > :last-child {
    justify-self: start;
    max-width: 28rem;
  }
}
.slogan {
  font-size: 2rem;
  font-weight: 600;
  line-height: 1.15;
  letter-spacing: -0.03em;
  text-wrap: balance;
}
.pitch {
  margin-top: 12px;
  color: var(--face-physical-secondary);
  font-size: 1rem;
}
@media (width < 60rem) {
  .page {
    grid-template-columns: minmax(0, 1fr);
  }
  .header {
    padding: 16px 12px 16px 20px;
  }
  .content {
    align-self: start;
    padding-block: 24px 40px;
  }
  .brandPanel {
    display: none;
  }
}
