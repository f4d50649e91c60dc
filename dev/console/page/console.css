:root {
  color-scheme: light dark;
  --background: light-dark(#f5f5f1, #0b0f0d);
  --surface: light-dark(#fff, #161b18);
  --muted: light-dark(#ecede7, #222925);
  --text: light-dark(#111714, #f1f4f0);
  --secondary: light-dark(#5a635d, #9faaa3);
  --primary: light-dark(#0e3b2e, #cdf26e);
  --on-primary: light-dark(#fff, #0e1f18);
  --danger: light-dark(#b3261e, #ff9a8f);
}
* {
  box-sizing: border-box;
}
body {
  max-width: 1200px;
  margin: 0 auto;
  padding: 0 20px 40px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
}
header {
  position: sticky;
  top: 0;
  display: flex;
  gap: 20px;
  align-items: baseline;
  background: var(--background);
}
h1 {
  font-size: 26px;
  white-space: nowrap;
}
h2 {
  margin: 0 0 12px;
  font-size: 17px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 440px), 1fr));
  gap: 0 16px;
}
section {
  margin-bottom: 16px;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
}
form {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 12px;
}
label {
  display: grid;
  gap: 4px;
  color: var(--secondary);
  font-size: 13px;
}
input,
select,
textarea,
button {
  min-width: 0;
  padding: 9px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--muted);
  color: var(--text);
  font:
    15px Inter,
    system-ui,
    sans-serif;
}
button {
  padding: 9px 16px;
  border-radius: 20px;
  font-size: 14px;
  font-weight: 600;
  cursor: pointer;
}
button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
ul:empty::after {
  color: var(--secondary);
  content: 'Nothing yet.';
}
#emails,
#bank-transactions {
  max-height: 420px;
  overflow-y: auto;
}

li {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 12px;
  align-items: center;
  justify-content: space-between;
  padding: 10px 0;
  overflow-wrap: anywhere;
}
li + li {
  border-top: 1px solid var(--muted);
}
li button {
  padding: 6px 10px;
  font-size: 13px;
}
small {
  display: block;
  color: var(--secondary);
}
summary {
  cursor: pointer;
}
pre {
  margin: 4px 0 0;
  font: inherit;
  white-space: pre-wrap;
}
code {
  font-size: 17px;
  font-weight: 700;
  user-select: all;
}
a {
  color: var(--primary);
}
.wide {
  grid-column: 1 / -1;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
}
.error {
  color: var(--danger);
}
