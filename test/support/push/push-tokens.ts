import { createTestAccount } from '../ledger.ts';

/** Registers an iOS push token whose value is the user's id. */
export function registerTestPushToken(user) {
  return user.put('/devices/push-token', { platform: 'ios', token: user.id });
}

/** An account whose holder has a push token, and has received no push yet. */
export async function createAccountWithPushToken(server, accountOptions = {}) {
  const account = await createTestAccount(server, accountOptions);
  await server.runJobs();
  await registerTestPushToken(account.holder);

  /** Runs the jobs and returns all pushes to the holder, newest first. */
  async function deliverPushes() {
    await server.runJobs();
    return server.pushSender.listPushes(account.holder.id);
  }

  return { ...account, deliverPushes };
}
