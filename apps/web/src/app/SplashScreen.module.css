.screen {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 20px;
}
