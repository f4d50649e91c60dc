import { sendAction } from '../actions.js';

const availabilitySelect = document.querySelector('#availability');
const walletSelect = document.querySelector('#wallets');
const clockForm = document.querySelector('#clock-form');

availabilitySelect.addEventListener('change', () =>
  sendAction('PUT', '/issuer/availability', { mode: availabilitySelect.value }),
);
walletSelect.addEventListener('change', () =>
  sendAction('PUT', '/issuer/wallets', { isOffered: walletSelect.value === 'true' }),
);
document.querySelector('#run-jobs').addEventListener('click', () => sendAction('POST', '/jobs/run'));
clockForm.addEventListener('submit', (event) => {
  event.preventDefault();
  void sendAction('PUT', '/clock', { now: new Date(clockForm.elements.now.value) });
});

export function renderEnvironment({ now, availability, isWalletOffered }) {
  document.querySelector('#now').textContent = new Date(now).toLocaleString();
  if (document.activeElement !== availabilitySelect) availabilitySelect.value = availability;
  if (document.activeElement !== walletSelect) walletSelect.value = String(isWalletOffered);
}
