import { sendAction } from '../actions.js';
import { createButton, createElement, createRow, renderList } from '../dom.js';

const form = document.querySelector('#payment-form');
const cardSelect = form.elements.cardId;
const actionAmountInput = document.querySelector('#action-amount');

function readAmountMinor(input) {
  return input.value === '' ? undefined : Math.round(input.valueAsNumber * 100);
}

export function getSelectedCardId() {
  return cardSelect.value;
}

form.addEventListener('submit', (event) => {
  event.preventDefault();
  const { amount, merchantName, mcc, originalCurrency, originalAmountMinor } = form.elements;
  void sendAction('POST', event.submitter.value, {
    cardId: cardSelect.value,
    amountMinor: readAmountMinor(amount),
    merchantName: merchantName.value,
    mcc: mcc.value,
    originalCurrency: originalCurrency.value || undefined,
    originalAmountMinor: originalAmountMinor.valueAsNumber || undefined,
  });
});
cardSelect.addEventListener('change', () => document.dispatchEvent(new Event('refresh')));

function takeActionAmount() {
  const amountMinor = readAmountMinor(actionAmountInput);
  actionAmountInput.value = '';
  return amountMinor;
}

function createTransactionButtons(transaction) {
  const { cardId, merchantName, mcc, paymentRef } = transaction;
  const createHoldButton = (label, action, isFinal) =>
    createButton(label, () => {
      const path = `/issuer/authorizations/${encodeURIComponent(paymentRef)}/${action}`;
      return sendAction('POST', path, { amountMinor: takeActionAmount(), isFinal });
    });

  if (transaction.heldMinor > 0) {
    return [
      createHoldButton('Capture', 'capture', true),
      createHoldButton('Capture part', 'capture', false),
      createHoldButton('Increment', 'increment'),
      createHoldButton('Reverse', 'reverse'),
      createHoldButton('Expire', 'expire'),
    ];
  }
  if (transaction.kind !== 'purchase' || transaction.status !== 'settled') return [];
  return [
    createButton('Refund', () => {
      const amountMinor = takeActionAmount() ?? transaction.amountMinor - transaction.refundedMinor;
      return sendAction('POST', '/issuer/refunds', {
        cardId,
        amountMinor,
        merchantName,
        mcc,
        authorizationRef: paymentRef,
      });
    }),
  ];
}

function renderCardSelect(cards) {
  const selectedId = cardSelect.value || cards.find((card) => card.holderName === 'Lena Brandt')?.id;
  const options = cards.map((card) => ({
    value: card.id,
    textContent: `${card.holderName} · ${card.label ?? card.type} ${card.last4} · ${card.status}`,
  }));
  renderList(cardSelect, options, (option) =>
    createElement('option', { ...option, selected: option.value === selectedId }),
  );
}

/** What the issuer can report about the card in its current state. */
function listCardEvents(card, isWalletOffered) {
  if (card?.status === 'requested') {
    return ['shipped', 'delivered', 'failed'].map((status) => ({
      label: `Shipment ${status}`,
      path: `/issuer/cards/${card.id}/shipment`,
      body: { status },
    }));
  }
  const canAddToWallet = isWalletOffered && card?.status === 'active' && !card.walletAdded;
  return canAddToWallet ? [{ label: 'Added to wallet', path: `/issuer/cards/${card.id}/wallet` }] : [];
}

export function renderPayments({ cards, transactions, isWalletOffered }) {
  renderCardSelect(cards);

  const card = cards.find(({ id }) => id === cardSelect.value);
  const cardEvents = listCardEvents(card, isWalletOffered);
  renderList(document.querySelector('#card-event-buttons'), cardEvents, ({ label, path, body }) =>
    createButton(label, () => sendAction('POST', path, body)),
  );

  renderList(document.querySelector('#transactions'), transactions, (transaction) => {
    const { merchantName, amountText, status, declineReason, occurredAt } = transaction;
    const details = [status, declineReason, new Date(occurredAt).toLocaleString()]
      .filter(Boolean)
      .join(' · ');
    return createRow(`${merchantName} ${amountText}`, details, ...createTransactionButtons(transaction));
  });
}
