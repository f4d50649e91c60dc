import { sendAction } from '../actions.js';
import { createElement, renderList } from '../dom.js';

const form = document.querySelector('#inbound-email-form');

function readAttachment(file) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve({ filename: file.name, content: reader.result.split(',')[1] });
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

async function sendEmail() {
  const { userId, senderName, text, files } = form.elements;
  const attachments = await Promise.all(Array.from(files.files, readAttachment));
  const email = { userId: userId.value, senderName: senderName.value, text: text.value, attachments };
  await sendAction('POST', '/inbound-emails', email);
}

form.addEventListener('submit', (event) => {
  event.preventDefault();
  void sendEmail();
});

export function renderInboundEmail({ users }) {
  const activeUsers = users.filter(({ status }) => status === 'active');
  renderList(form.elements.userId, activeUsers, ({ id, fullName }) =>
    createElement('option', { value: id }, fullName),
  );
}
