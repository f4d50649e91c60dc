import { createRow, renderList } from '../dom.js';

export function renderAccounts({ users, password }) {
  renderList(document.querySelector('#password'), [password], String);
  renderList(document.querySelector('#users'), users, ({ fullName, email, role, status }) =>
    createRow(email, [fullName, role, status].filter(Boolean).join(' · ')),
  );
}
