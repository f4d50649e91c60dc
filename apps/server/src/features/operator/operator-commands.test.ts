import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createTestCompany } from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, describe, expect, test } from 'vitest';
import { parseCommandLine } from './command-line.ts';

const server = useTestServer();
let admin;
let companyId;

beforeEach(async () => {
  ({ admin, companyId } = await createTestCompany(server, { creditLimitMinor: 1_000_00 }));
});

async function runCommand(...args) {
  const { command, values } = parseCommandLine(args);
  return command.run(server.context, values);
}

function updateCompany(fields) {
  return server.context.database.updateTable('companies').set(fields).where('id', '=', companyId).execute();
}

function getLatestAuditEvent() {
  return server.context.database
    .selectFrom('auditEvents')
    .selectAll()
    .orderBy('sequenceNumber', 'desc')
    .executeTakeFirst();
}

describe('company argument', () => {
  test('accepts a name in any case', async () => {
    await updateCompany({ name: 'Büro Müller KG' });

    expect(await runCommand('set-cashback-rate', ' BÜRO MÜLLER kg', '2%')).toMatch(/^Büro Müller KG: /);
  });

  test('lists the ids of several companies with the same name', async () => {
    await createTestCompany(server);

    await expect(runCommand('set-cashback-rate', 'Nordlicht GmbH', '2%')).rejects.toThrow(companyId);
  });

  test('rejects an unknown id', async () => {
    await expect(runCommand('set-cashback-rate', randomUUID(), '2%')).rejects.toThrow('No company has');
  });
});

describe('approve-company', () => {
  beforeEach(() => updateCompany({ status: 'under_review', creditLimitMinor: 0 }));

  function issueCard() {
    const card = { type: 'virtual', nameOnCard: 'Mara Albers', monthlyLimitMinor: 500_00 };
    return admin.post('/cards', { id: randomUUID(), holderId: admin.id, ...card });
  }

  test('a company issues cards only after its approval', async () => {
    expect((await issueCard()).body.code).toBe('company_not_approved');

    await runCommand('approve-company', companyId, '50,000');

    expect((await issueCard()).status).toBe(200);
  });

  test('a company gets no credit before its approval', async () => {
    await expect(runCommand('set-credit-limit', companyId, '500')).rejects.toThrow('under review');

    expect((await admin.get('/admin/overview')).body.availableCreditMinor).toBe(0);
  });

  test('audits the old and new terms', async () => {
    await runCommand(
      'approve-company',
      companyId,
      '50,000',
      '--cashback-rate',
      '1.5%',
      '--issuer-account=acct_1',
    );

    expect(await getLatestAuditEvent()).toMatchObject({
      action: 'company.approved',
      oldValues: { status: 'under_review', creditLimitMinor: 0 },
      newValues: {
        status: 'approved',
        creditLimitMinor: 50_000_00,
        cashbackBasisPoints: 150,
        issuerAccountId: 'acct_1',
      },
    });
  });

  test('emails the admin', async () => {
    await runCommand('approve-company', companyId, '50,000');
    await server.runJobs();

    expect(server.smtpSink.listEmails(admin.email)).toMatchObject([
      { subject: 'Your company is approved', text: expect.stringContaining('Credit limit: €50,000') },
    ]);
  });

  test('changes nothing for an approved company', async () => {
    await runCommand('approve-company', companyId, '50,000');

    await expect(runCommand('approve-company', companyId, '1')).rejects.toThrow('already approved');

    expect((await admin.get('/admin/overview')).body.availableCreditMinor).toBe(50_000_00);
  });
});

describe('list-companies', () => {
  test("prints a company's credit, rate and admin", async () => {
    const lines = (await runCommand('list-companies')).split('\n');

    const cells = lines.find((line) => line.startsWith(companyId)).split(/ {2,}/);
    expect(cells.slice(4)).toEqual(['€1,000.00', '€0.00', '€1,000.00', '1%', admin.email]);
  });

  test('filters by status', async () => {
    expect(await runCommand('list-companies', '--status', 'under-review')).not.toContain(companyId);
  });
});

describe('set-credit-limit', () => {
  test.each(['25000.5', '25,000.50', '25.000,50', '25 000,50 €', '€25,000.50', "EUR 25'000.50"])(
    'reads %s',
    async (amount) => {
      expect(await runCommand('set-credit-limit', companyId, amount)).toContain(
        'from €1,000.00 to €25,000.50',
      );
    },
  );

  test.each([
    { amount: '25.000', message: 'decimal and a thousands separator' },
    { amount: '£500', message: "the company's currency, EUR" },
    { amount: '25k', message: 'an amount such as' },
    { amount: '−500', message: 'an amount from 0 to' },
    { amount: '99999999999999999999', message: 'an amount from 0 to' },
  ])('rejects $amount', async ({ amount, message }) => {
    await expect(runCommand('set-credit-limit', companyId, amount)).rejects.toThrow(message);
  });

  test('rejects an amount that the shell split at a space', async () => {
    await expect(runCommand('set-credit-limit', companyId, '25', '000')).rejects.toThrow('quote a value');
  });
});

describe('set-cashback-rate', () => {
  test.each(['0.9%', '0,90 %', '0.900%'])('reads %s', async (rate) => {
    await runCommand('set-cashback-rate', companyId, rate);

    expect((await admin.get('/cashback')).body.cashbackBasisPoints).toBe(90);
  });

  test.each(['0.01', '1.255%', '15%'])('rejects %s', async (rate) => {
    await expect(runCommand('set-cashback-rate', companyId, rate)).rejects.toThrow(/^rate: Expected/);
  });
});

test('record-repayment records a reference once, in any case', async () => {
  await runCommand('record-repayment', companyId, '100', 'SEPA 4711');

  await expect(runCommand('record-repayment', companyId, '100', ' sepa  4711')).rejects.toThrow(
    'already recorded',
  );

  expect((await admin.get('/admin/overview')).body.availableCreditMinor).toBe(1_100_00);
});

describe('correct-repayment', () => {
  beforeEach(async () => {
    server.clock.set('2027-01-20T12:00:00Z');
    await runCommand('record-repayment', companyId, '900', 'SEPA 1');
  });

  test.each([
    { amounts: ['90'], expectedCreditMinor: 1_090_00 },
    { amounts: ['0'], expectedCreditMinor: 1_000_00 },
    { amounts: ['0', '950'], expectedCreditMinor: 1_950_00 },
  ])('to $amounts leaves a credit of $expectedCreditMinor', async ({ amounts, expectedCreditMinor }) => {
    for (const amount of amounts) await runCommand('correct-repayment', companyId, amount, 'sepa 1');

    expect((await admin.get('/admin/overview')).body.availableCreditMinor).toBe(expectedCreditMinor);
  });

  test('posts the difference to the current statement', async () => {
    server.clock.set('2027-02-10T12:00:00Z');
    await runCommand('correct-repayment', companyId, '90', 'SEPA 1');
    server.clock.set('2027-03-01T12:00:00Z');

    const { items } = (await admin.get('/statements')).body;

    expect(Object.fromEntries(items.map((item) => [item.month, item.repaymentsMinor]))).toMatchObject({
      '2027-01': 900_00,
      '2027-02': -810_00,
    });
  });

  test('writes an audit event', async () => {
    await runCommand('correct-repayment', companyId, '90', 'SEPA 1');

    expect(await getLatestAuditEvent()).toMatchObject({
      action: 'company.repayment_corrected',
      oldValues: { owedMinor: -900_00 },
      newValues: { owedMinor: -90_00 },
    });
  });

  test('rejects the amount that is already recorded', async () => {
    await expect(runCommand('correct-repayment', companyId, '900', 'SEPA 1')).rejects.toThrow(
      'already has this amount',
    );
  });

  test('rejects a reference that is only the start of a recorded one', async () => {
    await expect(runCommand('correct-repayment', companyId, '90', 'SEPA')).rejects.toThrow('is not recorded');
  });
});

test.each([
  { name: 'set-credit-limit', args: ['500'], newValues: { creditLimitMinor: 500_00 } },
  { name: 'set-cashback-rate', args: ['2%'], newValues: { cashbackBasisPoints: 200 } },
  { name: 'record-repayment', args: ['100', 'R1'], newValues: { amountMinor: 100_00, reference: 'R1' } },
])('$name writes an audit event', async ({ name, args, newValues }) => {
  await runCommand(name, companyId, ...args);

  expect(await getLatestAuditEvent()).toMatchObject({ companyId, actorId: null, newValues });
});

describe('import-perks', () => {
  const TEXT = { title: 'Lounge', benefit: '4 visits', description: 'Show your card.' };

  function createPerk(id, fields = {}) {
    return { id, partnerName: 'Altura', category: 'flights', texts: { en: TEXT, de: TEXT }, ...fields };
  }

  async function importFile(content) {
    const file = path.join(server.options.storageDirectory, 'perks.json');
    await writeFile(file, Array.isArray(content) ? JSON.stringify(content) : content);
    return runCommand('import-perks', file);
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

  test("replaces the catalogue and keeps the file's order", async () => {
    await importFile([createPerk('a'), createPerk('b')]);

    const output = await importFile([createPerk('c'), createPerk('a')]);

    expect(output).toBe('Imported 2 perk(s); removed b');
    expect(await listPerkIds()).toEqual(['c', 'a']);
  });

  test('writes an audit event', async () => {
    await importFile([createPerk('a')]);

    expect(await getLatestAuditEvent()).toMatchObject({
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
});

describe('entry point', () => {
  function runProcess(args, env) {
    const mainPath = path.join(import.meta.dirname, '../../operator-main.ts');
    return promisify(execFile)(process.execPath, [mainPath, ...args], { env: { ...process.env, ...env } });
  }

  test('runs a command on the database in DATABASE_URL', async () => {
    const { stdout } = await runProcess(['set-cashback-rate', companyId, '2%'], {
      DATABASE_URL: server.options.databaseUrl,
    });

    expect(stdout).toBe('Nordlicht GmbH: cashback rate changed from 1% to 2%\n');
  });

  test('fails with one line without DATABASE_URL', async () => {
    await expect(runProcess(['list-companies'], { DATABASE_URL: '' })).rejects.toMatchObject({
      code: 1,
      stderr: 'Error: Invalid configuration. DATABASE_URL: Required.\n',
    });
  });
});
