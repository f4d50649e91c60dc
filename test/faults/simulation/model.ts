import { getSlotTime } from './schedule-deliveries.ts';

// The rules of docs/domain-rules.md, computed from complete payments. It imports nothing from the product.

const monthFormats = new Map();

function getMonth(slot, timeZone) {
  if (!monthFormats.has(timeZone)) monthFormats.set(timeZone, new Intl.DateTimeFormat('sv-SE', { timeZone }));
  return monthFormats.get(timeZone).format(getSlotTime(slot)).slice(0, 7);
}

function sumValues(items, getValue = (item) => item.amountMinor) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function sortByIssuerOrder(settlements) {
  return settlements.toSorted(
    (left, right) => left.slot - right.slot || (left.issuerRef < right.issuerRef ? -1 : 1),
  );
}

/** Returns the unrefunded amount of each capture, and the refunds that link to none. */
function applyRefunds(captures, refunds) {
  const remainders = sortByIssuerOrder(captures).map((capture) => ({ ...capture }));
  const unlinkedRefunds = [];
  for (const refund of sortByIssuerOrder(refunds)) {
    const capture = remainders.find(
      ({ card, merchantName, amountMinor }) =>
        card === refund.card && merchantName === refund.merchantName && amountMinor >= refund.amountMinor,
    );
    if (capture) capture.amountMinor -= refund.amountMinor;
    else unlinkedRefunds.push(refund);
  }
  return { remainders, unlinkedRefunds };
}

function calculateHold({ requests, reversedMinor, isClosed, captures }) {
  const approvedMinor = sumValues(requests.filter((request) => !request.declineReason));
  return isClosed ? 0 : Math.max(0, approvedMinor - reversedMinor - sumValues(captures));
}

export function calculateExpectedTotals(company, allPayments, months) {
  const { timeZone, cashbackBasisPoints, creditLimitMinor, repayments } = company;
  const payments = allPayments.filter(({ card }) => card.companyId === company.companyId);
  const getPostedMonth = ({ postedSlot }) => getMonth(postedSlot, timeZone);
  const sumPostedIn = (month, items) => sumValues(items.filter((item) => getPostedMonth(item) === month));
  const calculateCashback = ({ amountMinor }) =>
    Math.floor((amountMinor * cashbackBasisPoints + 5000) / 10_000);

  function calculateCashbackUntil(month) {
    const isPosted = (settlement) => getPostedMonth(settlement) <= month;
    return sumValues(payments, ({ captures, refunds }) => {
      const { remainders, unlinkedRefunds } = applyRefunds(
        captures.filter(isPosted),
        refunds.filter(isPosted),
      );
      return sumValues(remainders, calculateCashback) - sumValues(unlinkedRefunds, calculateCashback);
    });
  }

  const spend = {};
  for (const payment of payments) {
    const slot = payment.requests.length > 0 ? payment.slot : payment.captures[0].slot;
    const key = `${payment.card.id} ${getMonth(slot, timeZone)}`;
    const spentMinor =
      calculateHold(payment) + sumValues(applyRefunds(payment.captures, payment.refunds).remainders);
    if (spentMinor > 0) spend[key] = (spend[key] ?? 0) + spentMinor;
  }

  const cumulativeCashback = months.map(calculateCashbackUntil);
  const cashback = cumulativeCashback.map((total, index) => total - (cumulativeCashback[index - 1] ?? 0));
  let balanceMinor = 0;
  const statements = months.map((month, index) => {
    const openingBalanceMinor = balanceMinor;
    const purchasesMinor = sumPostedIn(
      month,
      payments.flatMap(({ captures }) => captures),
    );
    const refundsMinor = sumPostedIn(
      month,
      payments.flatMap(({ refunds }) => refunds),
    );
    const repaymentsMinor = sumPostedIn(month, repayments);
    const cashbackMinor = cashback[index - 1] ?? 0;
    balanceMinor += purchasesMinor - refundsMinor - repaymentsMinor - cashbackMinor;
    return {
      month,
      openingBalanceMinor,
      purchasesMinor,
      refundsMinor,
      repaymentsMinor,
      cashbackMinor,
      amountDueMinor: balanceMinor,
    };
  });

  return {
    spend,
    statements,
    cashbackByMonth: Object.fromEntries(months.map((month, index) => [month, cashback[index]])),
    availableCreditMinor: creditLimitMinor - balanceMinor - sumValues(payments, calculateHold),
  };
}
