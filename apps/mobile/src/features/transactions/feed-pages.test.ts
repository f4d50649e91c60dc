import { groupByDay } from './day-groups';
import { upsertTransaction } from './feed-pages';

function createRow(id, occurredAt, fields = {}) {
  return { id, occurredAt, amountMinor: 10_00, status: 'settled', settledAt: occurredAt, ...fields };
}

function createFeed(...pages) {
  return { pages, pageParams: pages.map(() => undefined) };
}

function listIds(feed) {
  return feed.pages.map((page) => page.items.map((item) => item.id));
}

function listDayTotals(transactions, { timeZone = 'UTC', isComplete = true } = {}) {
  const days = groupByDay(transactions, timeZone, isComplete).filter((item) => item.type === 'day');
  return Object.fromEntries(days.map((day) => [day.date, day.totalMinor]));
}

const TUESDAY_NOON = '2027-01-12T12:00:00.000Z';
const MONDAY_NOON = '2027-01-11T12:00:00.000Z';
const MONDAY_MORNING = '2027-01-11T08:00:00.000Z';

describe('upsertTransaction', () => {
  test('inserts a late event at its position in a later page', () => {
    const feed = createFeed(
      { items: [createRow('a', TUESDAY_NOON)], nextCursor: 'next' },
      { items: [createRow('c', MONDAY_MORNING)], nextCursor: 'next' },
    );

    expect(listIds(upsertTransaction(feed, createRow('b', MONDAY_NOON)))).toEqual([['a'], ['b', 'c']]);
  });

  test('leaves out a row of a page that is not loaded', () => {
    const feed = createFeed({ items: [createRow('a', TUESDAY_NOON)], nextCursor: 'next' });

    expect(upsertTransaction(feed, createRow('b', MONDAY_NOON))).toBe(feed);
  });

  test('orders rows of the same instant by descending id', () => {
    const feed = createFeed({
      items: [createRow('c', MONDAY_NOON), createRow('a', MONDAY_NOON)],
      nextCursor: null,
    });

    expect(listIds(upsertTransaction(feed, createRow('b', MONDAY_NOON)))).toEqual([['c', 'b', 'a']]);
  });
});

describe('groupByDay', () => {
  test('gives no total for a day that the next page may continue', () => {
    const rows = [createRow('a', TUESDAY_NOON), createRow('b', MONDAY_NOON)];

    expect(listDayTotals(rows, { isComplete: false })).toEqual({ '2027-01-12': 10_00, '2027-01-11': null });
  });

  test('leaves declines and released holds out of the total', () => {
    const rows = [
      createRow('a', MONDAY_NOON),
      createRow('b', MONDAY_NOON, { status: 'declined', settledAt: null }),
      createRow('c', MONDAY_NOON, { status: 'reversed', settledAt: null }),
    ];

    expect(listDayTotals(rows)).toEqual({ '2027-01-11': 10_00 });
  });

  test('totals a purchase and its full refund to zero', () => {
    const rows = [
      createRow('a', MONDAY_NOON, { amountMinor: -10_00 }),
      createRow('b', MONDAY_MORNING, { status: 'reversed' }),
    ];

    expect(listDayTotals(rows)).toEqual({ '2027-01-11': 0 });
  });

  test('puts 23:30 UTC on 14 January under 15 January in Tokyo', () => {
    const rows = [createRow('a', '2027-01-14T23:30:00.000Z')];

    expect(listDayTotals(rows, { timeZone: 'Asia/Tokyo' })).toEqual({ '2027-01-15': 10_00 });
  });
});
