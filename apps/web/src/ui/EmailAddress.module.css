.address {
  display: inline-block;
  max-width: 100%;
  hyphens: none;
}
