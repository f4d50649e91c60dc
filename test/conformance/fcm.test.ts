import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createFcmSender } from '@corporate-card/server/integrations/fcm/fcm-sender';
import Ajv from 'ajv';
import { expect, test } from 'vitest';
import { startMockFcm } from '../support/push/mock-servers.ts';
import { PUSH_MESSAGE } from '../support/push/push-message.ts';

const DISCOVERY_PATH = path.join(
  process.env.CONFORMANCE_DATA_DIRECTORY,
  'services/data/fcm/fcm.v1.discovery.json',
);
const discovery = JSON.parse(readFileSync(DISCOVERY_PATH, 'utf8'));
const sendMethod = discovery.resources.projects.resources.messages.methods.send;

/** Google's APIs reject unknown fields, so each object with properties is closed. */
function toJsonSchema(schema) {
  if (schema.$ref) return toJsonSchema(discovery.schemas[schema.$ref]);
  if (schema.type === 'any') return {};
  if (schema.type === 'array') return { type: 'array', items: toJsonSchema(schema.items) };
  if (schema.type !== 'object') return { type: schema.type, enum: schema.enum };
  const properties = Object.entries(schema.properties ?? {}).map(([name, value]) => [
    name,
    toJsonSchema(value),
  ]);
  return {
    type: 'object',
    properties: Object.fromEntries(properties),
    additionalProperties: schema.additionalProperties ? toJsonSchema(schema.additionalProperties) : false,
  };
}

const validateRequest = new Ajv().compile(toJsonSchema(sendMethod.request));

async function captureRequest(message) {
  const { baseUrl, requests } = await startMockFcm();
  const sender = createFcmSender({ projectId: 'card', getAccessToken: async () => 'oauth-token', baseUrl });
  await sender.sendPush({ platform: 'android', token: 'a1:b2' }, message);
  return requests[0];
}

test('uses the path of the send method', async () => {
  const request = await captureRequest(PUSH_MESSAGE);

  expect(request.path).toBe(`/${sendMethod.flatPath.replace('{projectsId}', 'card')}`);
});

test.each(['addReceipt', undefined])(
  'sends a valid SendMessageRequest with categoryId %s',
  async (categoryId) => {
    const request = await captureRequest({ ...PUSH_MESSAGE, categoryId });

    validateRequest(request.body);

    expect(validateRequest.errors).toBeNull();
  },
);

test('uses no reserved data key', async () => {
  const request = await captureRequest(PUSH_MESSAGE);

  const keys = Object.keys(request.body.message.data);
  expect(keys.filter((key) => /^(from$|message_type$|google|gcm)/.test(key))).toEqual([]);
});

test('the converted schema rejects a data value that is not a string', () => {
  expect(validateRequest({ message: { token: 'a1', data: { body: {} } } })).toBe(false);
});
