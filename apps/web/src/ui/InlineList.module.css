/* Each item has a dot before it, and the dot at the start of a line is outside the clipped area. */
.list {
  display: flex;
  flex-wrap: wrap;
  margin-left: -1em;
  clip-path: inset(0 0 0 1em);
  > span {
    position: relative;
    min-width: 0;
    padding-left: 1em;
  }
  > span::before {
    content: '·' / '';
    position: absolute;
    left: 0.35em;
  }
}
