.screen {
  display: grid;
  grid-template-columns: minmax(0, 28rem);
  place-content: center;
  justify-items: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 20px;
}
.error {
  width: 100%;
}
