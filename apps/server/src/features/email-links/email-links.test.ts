import { dumpDatabase } from '@corporate-card/test/support/database-rows';
import { createTestCompany } from '@corporate-card/test/support/fixtures';
import {
  createUniqueEmail,
  INVITATION_ACCEPTANCE,
  inviteTestEmployee,
  receiveLink,
  receiveLinkToken,
  submitTestRegistration,
} from '@corporate-card/test/support/onboarding';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../../durations.ts';

const server = useTestServer({ webUrl: 'https://cards.example' });

describe.each([
  {
    path: '/registrations/confirm',
    lifetimeHours: 24,
    async sendLink() {
      const email = createUniqueEmail();
      await submitTestRegistration(server, email);
      return email;
    },
  },
  {
    path: '/invitations/accept',
    lifetimeHours: 168,
    sendLink: async () => (await inviteTestEmployee(await createTestCompany(server))).email,
  },
  {
    path: '/password-resets/confirm',
    lifetimeHours: 1,
    async sendLink() {
      const { holder } = await createTestCompany(server);
      await server.anonymous.post('/password-resets', { email: holder.email });
      return holder.email;
    },
  },
])('the link for $path', ({ path, lifetimeHours, sendLink }) => {
  const submitToken = (token) => server.anonymous.post(path, { token, ...INVITATION_ACCEPTANCE });

  test('works once, also for concurrent requests', async () => {
    const token = await receiveLinkToken(server, await sendLink());

    const responses = await Promise.all([submitToken(token), submitToken(token)]);

    expect(responses.map((response) => response.status).toSorted()).toEqual([204, 410]);
  });

  test(`expires after ${lifetimeHours} hours`, async () => {
    const token = await receiveLinkToken(server, await sendLink());

    server.clock.set(new Date(Date.now() + lifetimeHours * HOUR_MS + 1000));

    expect((await submitToken(token)).body.code).toBe('link_invalid');
  });

  test('carries its token in the fragment, which no server receives', async () => {
    expect(await receiveLink(server, await sendLink())).toMatch(
      /^https:\/\/cards\.example\/[a-z-]+#[\w-]{43}$/,
    );
  });

  test('leaves its token in no table, job queues included', async () => {
    const token = await receiveLinkToken(server, await sendLink());

    const content = await dumpDatabase(server);

    expect(content).toContain('<pgboss>');
    expect(content).not.toContain(token);
  });
});
