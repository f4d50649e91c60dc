import { sendAction } from '../actions.js';
import { createButton, createRow, renderList } from '../dom.js';

export async function renderReviews() {
  const response = await fetch('/companies/under-review');
  const { items } = await response.json();
  document.querySelector('#review-section').hidden = items.length === 0;
  renderList(document.querySelector('#reviews'), items, ({ id, name, currency, timeZone }) =>
    createRow(
      name,
      `${currency} · ${timeZone}`,
      createButton('Approve', () => sendAction('POST', `/companies/${id}/approve`)),
    ),
  );
}
