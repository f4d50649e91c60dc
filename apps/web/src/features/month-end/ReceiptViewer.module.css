.viewer {
  --color-surface: var(--color-background);
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  overflow: hidden;
  border-radius: var(--radius-group);
  background: var(--color-background);
  &[data-has-receipt='true'] {
    min-height: max(448px, 20rem);
  }
  /* The dialog's other column decides the height, whatever the size of the image. */
  &:has(img) {
    contain: size;
  }
}
.page {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  margin: 16px 16px 8px;
  overflow: auto;
  border-radius: var(--radius-small);
  img {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
  &[data-zoomed='true'] img {
    width: 150%;
    height: auto;
    margin-block: auto;
  }
}
.skeleton {
  place-self: center;
  width: min(70%, 240px);
}
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 0 8px 8px;
}
