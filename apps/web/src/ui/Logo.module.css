.logo {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: min(1.0625rem, 5.5vw);
  font-weight: 700;
  letter-spacing: -0.025em;
  white-space: nowrap;
  img {
    width: 1.88em;
    height: 1.88em;
  }
}
