import { createTestCompany } from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, expect, test } from 'vitest';

const server = useTestServer();
let holder;

beforeEach(async () => {
  ({ holder } = await createTestCompany(server));
});

test('returns the user and the company', async () => {
  expect((await holder.get('/me')).body).toMatchObject({
    user: { id: holder.id, fullName: 'Lena Brandt', role: 'cardholder' },
    company: { name: 'Nordlicht GmbH', currency: 'EUR' },
  });
});

test('has every notification turned on by default', async () => {
  expect((await holder.get('/me')).body.notificationSettings).toEqual({
    payments: true,
    declines: true,
    receipts: true,
    requests: true,
    cards: true,
  });
});

test('changes only the given fields', async () => {
  await holder.patch('/me', { lastName: ' Özdemir ', locale: 'de', biometricEnabled: true });

  expect((await holder.get('/me')).body.user).toMatchObject({
    fullName: 'Lena Özdemir',
    phoneNumber: '+4915123456789',
    locale: 'de',
    biometricEnabled: true,
  });
});

test.each(['0171 2345678', '+49 (0)171 234-5678', '0049171/2345678'])(
  'stores the phone number %s in E.164',
  async (phoneNumber) => {
    expect((await holder.patch('/me', { phoneNumber })).body.user.phoneNumber).toBe('+491712345678');
  },
);

test('formats the phone number for display', async () => {
  const response = await holder.patch('/me', { phoneNumber: '01712345678' });

  expect(response.body.user.formattedPhoneNumber).toBe('+49 171 2345678');
});

test('changes nothing if the phone number is invalid', async () => {
  const response = await holder.patch('/me', { phoneNumber: '12', locale: 'de' });

  expect(response.body.code).toBe('phone_number_invalid');
  expect((await holder.get('/me')).body.user.locale).toBe('en');
});

test('rejects a change of the role', async () => {
  expect((await holder.patch('/me', { role: 'admin' })).status).toBe(400);
});

test('keeps concurrent changes of different notification toggles', async () => {
  await Promise.all(
    ['payments', 'declines', 'cards'].map((kind) =>
      holder.patch('/me', { notificationSettings: { [kind]: false } }),
    ),
  );

  expect((await holder.get('/me')).body.notificationSettings).toEqual({
    payments: false,
    declines: false,
    receipts: true,
    requests: true,
    cards: false,
  });
});
