import { startMockXeroServer } from '@corporate-card/dev/xero/mock-xero-server';
import { expect, onTestFinished, test } from 'vitest';
import { XeroUnavailableError } from './errors.ts';
import { sendRequest } from './send-request.ts';
import { createXeroUrl } from './settings.ts';

test('reports Xero as unavailable when no response arrives within the timeout', async () => {
  const xero = await startMockXeroServer();
  onTestFinished(xero.close);
  xero.faults.push({ type: 'timeout', pattern: /connections/ });
  const settings = { ...xero.settings, requestTimeoutMs: 50 };

  const response = sendRequest(settings, createXeroUrl(settings, 'api', '/connections'), { headers: {} });

  await expect(response).rejects.toThrow(XeroUnavailableError);
});
