.resetLink {
  justify-self: start;
  font-size: 0.875rem;
}
