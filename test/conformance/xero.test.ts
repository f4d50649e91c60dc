import { readFile } from 'node:fs/promises';
import path from 'node:path';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { beforeAll, expect, test } from 'vitest';
import { createCompletePurchase, runExport, updateCoding } from '../support/accounting/accounting-company.ts';
import { createXeroCompany } from '../support/accounting/xero-company.ts';
import { useTestServer } from '../support/server.ts';

const server = useTestServer();

const exchanges = [];
let specification;
let ajv;

async function loadSpecification() {
  const filePath = path.join(
    process.env.CONFORMANCE_DATA_DIRECTORY,
    'services/data/xero/accounting.openapi.json',
  );
  specification = JSON.parse(await readFile(filePath, 'utf8'));
  // Xero ignores an unknown property. Forbidding it here reveals a misspelled name.
  for (const schema of Object.values(specification.components.schemas)) {
    if (schema.properties) schema.additionalProperties = false;
  }
  ajv = addFormats(new Ajv({ strict: false, allErrors: true })).addSchema(
    { components: specification.components },
    'xero',
  );
}

function listSchemaErrors({ $ref }, value) {
  return ajv.validate({ $ref: `xero${$ref}` }, value) ? [] : [ajv.errorsText()];
}

function getOperation({ method, pathTemplate }) {
  return specification.paths[pathTemplate][method];
}

function listParameterErrors(exchange) {
  const references = [
    ...(specification.paths[exchange.pathTemplate].parameters ?? []),
    ...(getOperation(exchange).parameters ?? []),
  ];
  const parameters = references.map(
    (parameter) => specification.components.parameters[parameter.$ref?.split('/').at(-1)] ?? parameter,
  );
  const getValue = ({ name, in: location }) =>
    exchange.values[location][location === 'header' ? name.toLowerCase() : name];
  const coercingAjv = addFormats(new Ajv({ strict: false, coerceTypes: 'array' }));

  const invalid = parameters.filter((parameter) => {
    const value = getValue(parameter);
    return value === undefined ? parameter.required : !coercingAjv.validate(parameter.schema, value);
  });
  const unknown = Object.keys(exchange.values.query).filter(
    (name) => !parameters.some((parameter) => parameter.name === name),
  );
  return [
    ...invalid.map(({ name }) => `Invalid parameter ${name}`),
    ...unknown.map((name) => `Unknown parameter ${name}`),
  ];
}

function listBodyErrors(exchange) {
  if (exchange.body === undefined) return [];
  const contentType = exchange.values.header['content-type'];
  const content = getOperation(exchange).requestBody.content[contentType];
  if (!content) return [`Unknown content type ${contentType}`];
  return contentType === 'application/json' ? listSchemaErrors(content.schema, exchange.body) : [];
}

/** Includes VAT lines, a refund, a rejected item and a repetition after a lost response. */
async function runXeroExport() {
  const company = await createXeroCompany(server);
  const purchase = await createCompletePurchase(company, {
    amountMinor: 130_80,
    merchantName: 'Müller "Café"; € 🍕',
  });
  const vatLines = [
    { rateBasisPoints: 7_00, grossMinor: 107_00 },
    { rateBasisPoints: 19_00, grossMinor: 23_80 },
  ];
  await updateCoding(company, purchase, { costCentre: 'Sales', vatLines });
  await updateCoding(company, await createCompletePurchase(company), { account: '999' });
  await server.issuer.simulateRefund(company.card, { amountMinor: 30_00 });
  server.xero.faults.push({
    type: 'timeout',
    pattern: /^POST .*Attachments/,
    onProcessed: (request) => request.socket.destroy(),
  });
  await runExport(company);
  await server.runJobs();
}

beforeAll(async () => {
  await loadSpecification();
  server.xero.exchangeListeners.push((request, responseBody) => {
    exchanges.push({
      method: request.method.toLowerCase(),
      pathTemplate: request.routeOptions.url.replace('/api.xro/2.0', '').replace(/:(\w+)/g, '{$1}'),
      values: { path: request.params, query: request.query, header: request.headers },
      body: request.body,
      responseBody: structuredClone(responseBody),
    });
  });
  await runXeroExport();
});

test('the export calls each operation that the client has', () => {
  expect(new Set(exchanges.map((exchange) => getOperation(exchange).operationId))).toEqual(
    new Set([
      'getAccounts',
      'getTaxRates',
      'getBankTransactions',
      'createBankTransactions',
      'getBankTransactionAttachments',
      'updateBankTransactionAttachmentByFileName',
    ]),
  );
});

test("each request's parameters match Xero's OpenAPI document", () => {
  expect(exchanges.flatMap(listParameterErrors)).toEqual([]);
});

test("each request's body matches Xero's OpenAPI document", () => {
  expect(exchanges.flatMap(listBodyErrors)).toEqual([]);
});

test("each response of the mock matches Xero's OpenAPI document", () => {
  const errors = exchanges.flatMap((exchange) =>
    listSchemaErrors(
      getOperation(exchange).responses[200].content['application/json'].schema,
      exchange.responseBody,
    ),
  );

  expect(errors).toEqual([]);
});

test('the validation detects a misspelled property', () => {
  const exchange = exchanges.find(({ method }) => method === 'put');
  const body = { BankTransactions: [{ ...exchange.body.BankTransactions[0], Referenz: '1' }] };

  expect(listBodyErrors({ ...exchange, body })).toEqual([expect.stringContaining('additional properties')]);
});
