import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getLatestAuditEvent } from '@corporate-card/test/support/database-rows';
import { createTestCompany } from '@corporate-card/test/support/fixtures';
import { runCommand } from '@corporate-card/test/support/operator';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, expect, test } from 'vitest';

const server = useTestServer();
let admin;

beforeEach(async () => {
  ({ admin } = await createTestCompany(server));
});

const TEXT = { title: 'Lounge', benefit: '4 visits', description: 'Show your card.' };

function createPerk(id, fields = {}) {
  return { id, partnerName: 'Altura', category: 'flights', texts: { en: TEXT, de: TEXT }, ...fields };
}

async function importFile(content) {
  const file = path.join(server.options.storageDirectory, 'perks.json');
  await writeFile(file, Array.isArray(content) ? JSON.stringify(content) : content);
  return runCommand(server, 'import-perks', file);
}

async function listPerkIds() {
  return (await admin.get('/perks')).body.items.map(({ id }) => id);
}

test('serves an imported perk in both languages', async () => {
  const perk = createPerk('lounge', {
    url: 'https://example.com/',
    promoCode: 'CARD',
    validUntil: '2999-01-01',
  });

  await importFile([perk]);

  expect((await admin.get('/perks')).body.items).toEqual([perk]);
});

test("replaces the catalogue, in the file's order", async () => {
  await importFile([createPerk('a'), createPerk('b')]);

  await importFile([createPerk('c'), createPerk('a')]);

  expect(await listPerkIds()).toEqual(['c', 'a']);
});

test('prints the ids of the removed perks', async () => {
  await importFile([createPerk('a'), createPerk('b')]);

  expect(await importFile([createPerk('c'), createPerk('a')])).toBe('Imported 2 perk(s); removed b');
});

test('writes an audit event', async () => {
  await importFile([createPerk('a')]);

  expect(await getLatestAuditEvent(server)).toMatchObject({
    action: 'perks.imported',
    newValues: { perks: [{ id: 'a' }] },
  });
});

test("hides a perk after its last day in the company's time zone", async () => {
  await importFile([
    createPerk('a', { validUntil: '2027-01-31' }),
    createPerk('b', { validUntil: '2027-02-01' }),
  ]);

  server.clock.set('2027-02-01T00:00:00+01:00');

  expect(await listPerkIds()).toEqual(['b']);
});

test('reads a file with a byte order mark', async () => {
  await importFile(`\ufeff${JSON.stringify([createPerk('marked')])}`);

  expect(await listPerkIds()).toEqual(['marked']);
});

test.each([
  {
    content: [createPerk('a', { url: 'javascript:alert(1)' })],
    message: 'perks[0].url: Expected an https URL',
  },
  { content: [createPerk('a', { texts: { en: TEXT } })], message: 'perks[0].texts.de' },
  { content: [createPerk('a', { validUntil: '01/02/2027' })], message: 'YYYY-MM-DD' },
  { content: [createPerk('a', { promocode: 'CARD' })], message: 'promocode' },
  { content: [createPerk('a'), createPerk('a')], message: 'perks[1].id' },
  { content: Buffer.from('["Büro"]', 'latin1'), message: 'UTF-8' },
  { content: '', message: 'Expected a JSON file' },
])('keeps the catalogue and reports $message', async ({ content, message }) => {
  await importFile([createPerk('kept')]);

  await expect(importFile(content)).rejects.toThrow(message);

  expect(await listPerkIds()).toEqual(['kept']);
});
