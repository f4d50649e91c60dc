import type { Logger } from 'pino';
import type { FileStorage } from '../integrations/file-storage/file-storage.ts';
import { createLocalFileStorage } from '../integrations/file-storage/local-file-storage.ts';
import { combinePushSenders, type PushSender } from '../integrations/push-sender.ts';
import { isLoopbackUrl, type Configuration } from './configuration.ts';

// An SDK is imported only where it is configured: each one adds megabytes to every process.

export async function createFileStorage({ storage }: Configuration): Promise<FileStorage> {
  if (storage.type === 'directory') return createLocalFileStorage(storage.directory);
  const { createS3FileStorage } = await import('../integrations/file-storage/s3-file-storage.ts');
  return createS3FileStorage({
    endpoint: storage.S3_ENDPOINT,
    region: storage.S3_REGION,
    bucket: storage.S3_BUCKET,
    accessKeyId: storage.S3_ACCESS_KEY_ID,
    secretAccessKey: storage.S3_SECRET_ACCESS_KEY,
    forcePathStyle: storage.S3_FORCE_PATH_STYLE,
  });
}

/** Emails carry sign-in codes, so a connection that leaves the machine must use TLS unless the URL opts out. */
export function getSmtpUrl({ SMTP_URL }: Configuration): string {
  const url = new URL(SMTP_URL);
  if (!isLoopbackUrl(SMTP_URL) && !url.searchParams.has('requireTLS'))
    url.searchParams.set('requireTLS', 'true');
  return url.href;
}

function createUnconfiguredSender(variablePrefix: string, logger: Logger): PushSender {
  const reason = `The ${variablePrefix}_* variables are not set`;
  logger.warn({ reason }, 'Push notifications are disabled for a platform');
  return { sendPush: () => Promise.resolve({ status: 'rejected', reason }) };
}

async function createIosSender({ apns }: Configuration, logger: Logger): Promise<PushSender> {
  if (!apns) return createUnconfiguredSender('APNS', logger);
  const { createApnsSender } = await import('../integrations/apns/apns-sender.ts');
  return createApnsSender({
    bundleId: apns.APNS_BUNDLE_ID,
    teamId: apns.APNS_TEAM_ID,
    keyId: apns.APNS_KEY_ID,
    privateKey: apns.APNS_PRIVATE_KEY,
  });
}

async function createAndroidSender({ fcm }: Configuration, logger: Logger): Promise<PushSender> {
  if (!fcm) return createUnconfiguredSender('FCM', logger);
  const { createFcmSender } = await import('../integrations/fcm/fcm-sender.ts');
  const { createFcmAccessTokenProvider } = await import('../integrations/fcm/fcm-access-token.ts');
  const serviceAccount = { clientEmail: fcm.FCM_CLIENT_EMAIL, privateKey: fcm.FCM_PRIVATE_KEY };
  return createFcmSender({
    projectId: fcm.FCM_PROJECT_ID,
    getAccessToken: createFcmAccessTokenProvider(serviceAccount),
  });
}

export async function createPushSender(configuration: Configuration, logger: Logger): Promise<PushSender> {
  return combinePushSenders({
    ios: await createIosSender(configuration, logger),
    android: await createAndroidSender(configuration, logger),
  });
}
