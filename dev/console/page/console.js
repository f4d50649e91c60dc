import { showConnectionState } from './actions.js';
import { renderAccounts } from './sections/accounts.js';
import { renderEmails } from './sections/emails.js';
import { renderEnvironment } from './sections/environment.js';
import { renderInboundEmail } from './sections/inbound-email.js';
import { getSelectedCardId, renderPayments } from './sections/payments.js';
import { renderPushes } from './sections/pushes.js';
import { renderReviews } from './sections/reviews.js';
import { renderXero } from './sections/xero.js';

const REFRESH_INTERVAL_MS = 1000;
const SECTION_RENDERERS = [
  renderReviews,
  renderPayments,
  renderInboundEmail,
  renderEnvironment,
  renderEmails,
  renderPushes,
  renderXero,
  renderAccounts,
];

async function refreshPage() {
  const cardId = getSelectedCardId();
  try {
    const response = await fetch(cardId ? `/state?cardId=${cardId}` : '/state');
    const state = await response.json();
    await Promise.all(SECTION_RENDERERS.map((renderSection) => renderSection(state)));
    showConnectionState(true);
  } catch {
    showConnectionState(false);
  }
}

document.addEventListener('refresh', refreshPage);
setInterval(refreshPage, REFRESH_INTERVAL_MS);
await refreshPage();
