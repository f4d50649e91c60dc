.address {
  display: inline-block;
  max-width: 100%;
}
