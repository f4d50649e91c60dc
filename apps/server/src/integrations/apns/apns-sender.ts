import apn from '@parse/node-apn';
import type { PushMessage, PushResult, PushSender } from '../push-sender.ts';

const UNREGISTERED_STATUS = 410;
// BadDeviceToken (400) also results from a wrong environment or bundle id, so it does not delete the token.
const REJECTED_STATUSES = [400, 413];

interface ApnsOptions {
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The content of the .p8 file. */
  privateKey: string;
  /** Default: Apple's production or sandbox host, by the environment of each token. */
  endpoint?: Pick<apn.ProviderOptions, 'address' | 'port' | 'ca'>;
}

interface ApnsSender extends PushSender {
  close: () => Promise<void>;
}

function createNotification(bundleId: string, message: PushMessage): apn.Notification {
  return new apn.Notification({
    topic: bundleId,
    pushType: 'alert',
    collapseId: message.id,
    alert: { title: message.title, body: message.body },
    sound: 'default',
    category: message.categoryId,
    threadId: message.kind,
    // expo-notifications exposes the `body` key beside `aps` as content.data.
    payload: { body: message.data },
  });
}

function interpretFailure({ status = 0, response, error }: apn.ResponseFailure): PushResult {
  const reason = response?.reason ?? error?.message ?? 'unknown reason';
  if (status === UNREGISTERED_STATUS) return { status: 'unregistered' };
  if (REJECTED_STATUSES.includes(status)) return { status: 'rejected', reason };
  throw new Error(`APNs request failed: ${reason}`, { cause: error });
}

export function createApnsSender({ bundleId, teamId, keyId, privateKey, endpoint }: ApnsOptions): ApnsSender {
  const options = {
    token: { key: Buffer.from(privateKey), keyId, teamId },
    // The library retries without a delay. The job queue retries with backoff instead.
    connectionRetryLimit: 0,
    ...endpoint,
  };
  const providers = {
    production: new apn.Provider({ ...options, production: true }),
    development: new apn.Provider({ ...options, production: false }),
  };

  return {
    async sendPush({ token, environment }, message) {
      const { failed } = await providers[environment].send(createNotification(bundleId, message), token);
      return failed[0] ? interpretFailure(failed[0]) : { status: 'sent' };
    },
    async close() {
      await Promise.all([providers.production.shutdown(), providers.development.shutdown()]);
    },
  };
}
