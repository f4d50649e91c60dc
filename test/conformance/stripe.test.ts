import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROCESSED_EVENT_TYPES } from '@corporate-card/server/integrations/stripe/process-event';
import Ajv from 'ajv';
import { beforeAll, describe, expect, test } from 'vitest';
import { testCardIssuerContract } from '../support/card-issuer-contract.ts';
import { createTestAccount } from '../support/ledger.ts';
import { useProductionServer } from '../support/production.ts';

const SPECIFICATION_PATH = path.join(
  process.env.CONFORMANCE_DATA_DIRECTORY,
  'services/data/stripe/issuing.openapi.json',
);

/** Converts OpenAPI's `nullable` to JSON Schema, and closes objects so that a misspelled field fails. */
function toJsonSchema(_key, value) {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  const { nullable, ...schema } = value;
  if (schema.type === 'object' && Object.keys(schema.properties ?? {}).length > 0)
    schema.additionalProperties ??= false;
  return nullable === true ? { anyOf: [{ type: 'null' }, schema] } : schema;
}

const { paths, components } = JSON.parse(readFileSync(SPECIFICATION_PATH, 'utf8'), toJsonSchema);
const ajvOptions = { strict: false, validateFormats: false };
// Form-encoded values arrive as strings.
const requestAjv = new Ajv({ ...ajvOptions, coerceTypes: true });
const payloadAjv = new Ajv(ajvOptions).addSchema({ components }, 'stripe');

function findOperation({ method, route }) {
  const specificationPath = Object.keys(paths).find(
    (candidate) => candidate.replace(/\{\w+\}/, ':id') === route,
  );
  return paths[specificationPath][method.toLowerCase()];
}

function listRequestErrors(exchange) {
  const { requestBody, parameters = [] } = findOperation(exchange);
  const queryParameters = parameters.filter((parameter) => parameter.in === 'query');
  const querySchema = {
    properties: Object.fromEntries(queryParameters.map(({ name, schema }) => [name, schema])),
    required: queryParameters.filter(({ required }) => required).map(({ name }) => name),
    additionalProperties: false,
  };
  const schema =
    exchange.method === 'GET' ? querySchema : requestBody.content['application/x-www-form-urlencoded'].schema;
  return requestAjv.validate(schema, structuredClone(exchange.params))
    ? []
    : [`${exchange.route}: ${requestAjv.errorsText()}`];
}

function listPayloadErrors(payload) {
  if (payload.object === 'list') return payload.data.flatMap(listPayloadErrors);
  const isValid = payloadAjv.validate(`stripe#/components/schemas/${payload.object}`, payload);
  const errors = isValid ? [] : [`${payload.object}: ${payloadAjv.errorsText()}`];
  return payload.object === 'event' ? [...errors, ...listPayloadErrors(payload.data.object)] : errors;
}

const server = useProductionServer();

describe('contract', () => testCardIssuerContract(server));

describe("the traffic of the contract tests against Stripe's OpenAPI file", () => {
  const listApiExchanges = () => server.stripe.exchanges.filter(({ route }) => route.startsWith('/v1/'));

  beforeAll(async () => {
    await server.issuer.simulateWalletToken((await createTestAccount(server)).card);
    await server.features.at(-1).schedules[0].run(server.context);
  });

  test('the adapter calls 9 operations', () => {
    expect(new Set(listApiExchanges().map(({ method, route }) => `${method} ${route}`)).size).toBe(9);
  });

  test('every request of the adapter is valid', () => {
    expect(listApiExchanges().flatMap(listRequestErrors)).toEqual([]);
  });

  test('every response of the mock is valid', () => {
    const responses = listApiExchanges().filter(({ status }) => status === 200);

    expect(responses).not.toEqual([]);
    expect(responses.flatMap(({ responseText }) => listPayloadErrors(JSON.parse(responseText)))).toEqual([]);
  });

  test('the mock sends events that the server processes', () => {
    expect(server.issuer.sentEvents.some(({ type }) => PROCESSED_EVENT_TYPES.includes(type))).toBe(true);
  });

  test('every webhook of the mock is valid', () => {
    expect(server.issuer.sentEvents.flatMap(listPayloadErrors)).toEqual([]);
  });

  test('the validation rejects an unknown parameter', () => {
    const exchange = { method: 'POST', route: '/v1/issuing/cards/:id', params: { state: 'active' } };

    expect(listRequestErrors(exchange)).toHaveLength(1);
  });
});
