import { createTestCompany } from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { countOutcomes, requestCode, signInUser } from '@corporate-card/test/support/sign-in';
import { beforeEach, describe, expect, test } from 'vitest';

const server = useTestServer();
let holder;

beforeEach(async () => {
  ({ holder } = await createTestCompany(server));
});

describe('profile', () => {
  test('returns the user and the company, with every notification turned on', async () => {
    expect((await holder.get('/me')).body).toMatchObject({
      user: { id: holder.id, fullName: 'Lena Brandt', role: 'cardholder' },
      company: { name: 'Nordlicht GmbH', currency: 'EUR' },
      notificationSettings: { payments: true, declines: true, receipts: true, requests: true, cards: true },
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
});

describe('password', () => {
  const NEW_PASSWORD = 'a new long password';

  function changePassword(fields = {}) {
    return holder.post('/me/password', {
      currentPassword: holder.password,
      newPassword: NEW_PASSWORD,
      ...fields,
    });
  }

  async function getLoginStatus(password) {
    return (await server.anonymous.post('/auth/login', { email: holder.email, password })).status;
  }

  test('replaces the password', async () => {
    await changePassword();

    expect(await getLoginStatus(holder.password)).toBe(401);
    expect(await getLoginStatus(NEW_PASSWORD)).toBe(200);
  });

  test('ends the other sessions and keeps the current one', async () => {
    const otherSession = await signInUser(server, holder);

    await changePassword();

    expect((await otherSession.get('/me')).status).toBe(401);
    expect((await holder.get('/me')).status).toBe(200);
  });

  test('invalidates a code that was requested with the old password', async () => {
    const challenge = await requestCode(server, holder);

    await changePassword();

    expect((await server.anonymous.post('/auth/verify', challenge)).body.code).toBe('code_expired');
  });

  test('requires the current password', async () => {
    const response = await changePassword({ currentPassword: 'wrong password' });

    expect(response).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
    expect(await getLoginStatus(holder.password)).toBe(200);
  });

  test('rejects a new password of nine characters', async () => {
    expect((await changePassword({ newPassword: '123456789' })).body.message).toMatch(/^newPassword: /);
  });

  test('confirms the current password', async () => {
    expect((await holder.post('/me/password/verify', { password: holder.password })).status).toBe(204);
  });

  test('limits wrong guesses of the current password', async () => {
    const outcomes = await countOutcomes(12, () => holder.post('/me/password/verify', { password: 'wrong' }));

    expect(outcomes).toEqual({ wrong_password: 10, rate_limited: 2 });
  });
});
