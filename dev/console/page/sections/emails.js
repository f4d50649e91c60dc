import { createElement, createRow, renderList } from '../dom.js';

function createEmailRow({ to, subject, text, receivedAt }) {
  const link = /https?:\/\/\S+/.exec(text)?.[0];
  const code = link ? undefined : /\b\d{6}\b/.exec(text)?.[0];
  const summary = `${to.join(', ')} · ${new Date(receivedAt).toLocaleTimeString()}`;
  return createRow(
    subject,
    createElement('details', {}, createElement('summary', {}, summary), createElement('pre', {}, text)),
    code ? createElement('code', {}, code) : '',
    link ? createElement('a', { href: link, target: '_blank' }, 'Open link') : '',
  );
}

export function renderEmails({ emails }) {
  renderList(document.querySelector('#emails'), emails, createEmailRow);
}
