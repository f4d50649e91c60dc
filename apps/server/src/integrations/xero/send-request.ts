import { setTimeout as sleep } from 'node:timers/promises';
import { XeroRateLimitError, XeroUnavailableError } from './errors.ts';
import type { XeroSettings } from './settings.ts';

const DEFAULT_TIMEOUT_MS = 60_000;
/** Covers the limit per minute. The caller reschedules its work for the daily limit. */
const MAX_WAIT_SECONDS = 60;
const MAX_RATE_LIMIT_RETRY_COUNT = 3;

export interface XeroRequest {
  method?: 'GET' | 'PUT' | 'POST' | 'DELETE';
  headers: Record<string, string>;
  body?: string | URLSearchParams | Buffer;
}

export interface XeroResponse {
  status: number;
  body: unknown;
}

async function fetchJson(settings: XeroSettings, url: URL, request: XeroRequest) {
  try {
    const response = await fetch(url, {
      ...request,
      headers: { accept: 'application/json', ...request.headers },
      redirect: 'error',
      signal: AbortSignal.timeout(settings.requestTimeoutMs ?? DEFAULT_TIMEOUT_MS),
    });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? (JSON.parse(text) as unknown) : null,
    };
  } catch (cause) {
    throw new XeroUnavailableError(`Request to Xero ${url.pathname} failed`, { cause });
  }
}

/** Repeats a request only after a 429, which Xero has not processed. */
export async function sendRequest(
  settings: XeroSettings,
  url: URL,
  request: XeroRequest,
): Promise<XeroResponse> {
  for (let retryCount = 0; ; retryCount++) {
    const { status, headers, body } = await fetchJson(settings, url, request);
    if (status !== 429) return { status, body };

    const retryAfter = headers.get('retry-after') ?? '';
    const waitSeconds = /^\d+$/.test(retryAfter) ? Number(retryAfter) : MAX_WAIT_SECONDS;
    if (waitSeconds > MAX_WAIT_SECONDS || retryCount === MAX_RATE_LIMIT_RETRY_COUNT) {
      throw new XeroRateLimitError(waitSeconds);
    }
    await sleep(waitSeconds * 1000);
  }
}

export function assertSuccess({ status }: XeroResponse, url: URL): void {
  if (status >= 300)
    throw new XeroUnavailableError(`Xero responded to ${url.pathname} with status ${status}`);
}
