*,
::before,
::after {
  box-sizing: border-box;
}
html {
  background: var(--color-background);
  color: var(--color-text);
  font-family: 'Inter Variable', system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
}
html:has(dialog[open]) {
  overflow: hidden;
}
body {
  font-size: 0.9375rem;
  line-height: 1.4;
  letter-spacing: -0.006em;
  overflow-wrap: break-word;
  text-wrap: pretty;
}
body,
h1,
h2,
h3,
p,
ul,
ol,
dl,
dd {
  margin: 0;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 6px;
  padding: 0;
  font-size: 0.875rem;
  font-weight: 500;
}
h1,
h2 {
  hyphens: auto;
  hyphenate-limit-chars: 18;
}
h1 {
  /* With large text on a phone, the limit keeps a word of 20 letters on one line. */
  font-size: min(1.75rem, 9vw);
  font-weight: 700;
  line-height: 1.21;
  letter-spacing: -0.025em;
  text-wrap: balance;
}
h2 {
  font-size: 1.125rem;
  font-weight: 600;
  line-height: 1.33;
  letter-spacing: -0.012em;
}
h3 {
  font-size: inherit;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
small {
  color: var(--color-secondary);
  font-size: 0.8125rem;
}
a {
  color: var(--color-primary);
  font-weight: 500;
  text-underline-offset: 3px;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
  letter-spacing: inherit;
}
input {
  accent-color: var(--color-primary);
}
.lucide {
  flex: none;
  width: 1.25em;
  height: 1.25em;
}
:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}
[tabindex='-1']:focus-visible {
  outline: none;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after,
  ::backdrop {
    animation: none !important;
    transition: none !important;
  }
}

[data-tone='neutral'] {
  --tone: var(--color-text);
  --tone-background: var(--color-muted);
}
[data-tone='progress'] {
  --tone: var(--tint-blue-foreground);
  --tone-background: var(--tint-blue-background);
}
[data-tone='positive'] {
  --tone: var(--color-positive);
  --tone-background: var(--color-positive-background);
}
[data-tone='warning'] {
  --tone: var(--color-warning);
  --tone-background: var(--color-warning-background);
}
[data-tone='danger'] {
  --tone: var(--color-danger);
  --tone-background: var(--color-danger-background);
}
