import { sendAction } from '../actions.js';

const availabilitySelect = document.querySelector('#availability');
const clockForm = document.querySelector('#clock-form');

availabilitySelect.addEventListener('change', () =>
  sendAction('PUT', '/issuer/availability', { mode: availabilitySelect.value }),
);
document.querySelector('#run-jobs').addEventListener('click', () => sendAction('POST', '/jobs/run'));
clockForm.addEventListener('submit', (event) => {
  event.preventDefault();
  void sendAction('PUT', '/clock', { now: new Date(clockForm.elements.now.value) });
});

export function renderEnvironment({ now, availability }) {
  document.querySelector('#now').textContent = new Date(now).toLocaleString();
  if (document.activeElement !== availabilitySelect) availabilitySelect.value = availability;
}
