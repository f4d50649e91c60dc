.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 22rem), 1fr));
  gap: 28px;
}
.booking {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
.amount {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  strong {
    font-size: min(2.5rem, 11vw);
    line-height: 1;
    letter-spacing: -0.025em;
  }
}
/* Extends over the dialog's padding, so that it covers the content that scrolls beneath it. */
.footer {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  margin: 0 calc(-1 * var(--padding)) calc(-1 * var(--padding));
  padding: 16px var(--padding) 20px;
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
}
/* In a shorter window, a sticky footer would leave too little room for the fields. */
@media (height >= 30rem) {
  .footer {
    position: sticky;
    bottom: calc(-1 * var(--padding));
  }
  .columns :is(input, select, button) {
    scroll-margin-bottom: 10rem;
  }
}
