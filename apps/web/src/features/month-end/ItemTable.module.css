.failure {
  display: block;
  max-width: 22rem;
  color: var(--color-danger);
}
.credit {
  color: var(--color-positive);
}
.codingSummary {
  max-width: 12rem;
  overflow: hidden;
  text-overflow: ellipsis;
}
