import { createRow, renderList } from '../dom.js';

const MAX_LISTED_PUSH_COUNT = 6;

export async function renderPushes() {
  const response = await fetch('/pushes');
  const { items } = await response.json();
  renderList(document.querySelector('#pushes'), items.slice(0, MAX_LISTED_PUSH_COUNT), (push) =>
    createRow(push.title, `${push.body} · ${push.platform}`),
  );
}
