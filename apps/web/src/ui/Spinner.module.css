.spinner {
  animation: spin 800ms linear infinite;
}
@keyframes spin {
  to {
    rotate: 360deg;
  }
}
