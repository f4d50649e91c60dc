import { z } from 'zod';
import type { PushMessage, PushResult, PushSender } from '../push-sender.ts';

const TIMEOUT_MS = 10_000;
const FCM_ERROR_TYPE = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';

interface FcmOptions {
  projectId: string;
  getAccessToken: () => Promise<string>;
  baseUrl?: string;
}

const errorResponseSchema = z.object({
  error: z.object({
    message: z.string(),
    details: z.array(z.object({ '@type': z.string(), errorCode: z.string().optional() })).default([]),
  }),
});

// A data message, which expo-notifications presents itself. With a `notification` key Android would
// present it while the app is in the background, and omit the category's action.
function createRequestBody(token: string, { id, kind, title, body, categoryId, data }: PushMessage) {
  return {
    message: {
      token,
      android: { priority: 'HIGH' },
      data: { tag: id, channelId: kind, title, message: body, categoryId, body: JSON.stringify(data) },
    },
  };
}

async function interpretFailure(response: Response): Promise<PushResult> {
  const error = errorResponseSchema.safeParse(await response.json().catch(() => null)).data?.error;
  const errorCode = error?.details.find((detail) => detail['@type'] === FCM_ERROR_TYPE)?.errorCode;
  const reason = errorCode ?? error?.message ?? response.statusText;
  if (errorCode === 'UNREGISTERED') return { status: 'unregistered' };
  // Neither proves that the token is invalid: the payload or the configured project can be the cause.
  if (response.status === 400 || errorCode === 'SENDER_ID_MISMATCH') return { status: 'rejected', reason };
  throw new Error(`FCM request failed with status ${response.status}: ${reason}`);
}

export function createFcmSender({
  projectId,
  getAccessToken,
  baseUrl = 'https://fcm.googleapis.com',
}: FcmOptions): PushSender {
  return {
    async sendPush({ token }, message) {
      const response = await fetch(`${baseUrl}/v1/projects/${projectId}/messages:send`, {
        method: 'POST',
        headers: { authorization: `Bearer ${await getAccessToken()}`, 'content-type': 'application/json' },
        body: JSON.stringify(createRequestBody(token, message)),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok) return interpretFailure(response);
      // An unread body keeps the connection from being reused.
      await response.arrayBuffer();
      return { status: 'sent' };
    },
  };
}
