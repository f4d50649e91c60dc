import { createElement, createRow, renderList } from '../dom.js';

const MAX_LISTED_BANK_TRANSACTION_COUNT = 50;

function describeLineItem({ UnitAmount, AccountCode, TaxType, Description }) {
  return [UnitAmount.toFixed(2), `account ${AccountCode}`, TaxType, Description].filter(Boolean).join(' · ');
}

function createBankTransactionRow({ Type, Date: date, CurrencyCode, Contact, LineItems, attachmentNames }) {
  const lines = [...LineItems.map(describeLineItem), ...attachmentNames];
  return createRow(
    `${Contact.Name} · ${Type} · ${CurrencyCode} · ${date}`,
    createElement('pre', {}, lines.join('\n')),
  );
}

export async function renderXero() {
  const response = await fetch('/xero/bank-transactions');
  const { items } = await response.json();
  document.querySelector('#xero-section').hidden = items.length === 0;
  renderList(
    document.querySelector('#bank-transactions'),
    items.slice(0, MAX_LISTED_BANK_TRANSACTION_COUNT),
    createBankTransactionRow,
  );
}
