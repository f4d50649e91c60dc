import path from 'node:path';
import { createDatabase } from '@corporate-card/server/database/connection';
import { migrateDatabase } from '@corporate-card/server/database/migrate';
import { generate, getDialect } from 'kysely-codegen';
import pg from 'pg';
import { createTemporaryDatabaseUrl, dropDatabase, prepareDevDatabase } from './database.ts';

const databaseUrl = createTemporaryDatabaseUrl('types');
await prepareDevDatabase(databaseUrl);
const database = createDatabase(new pg.Pool({ connectionString: databaseUrl }));
try {
  await migrateDatabase(database);
  await generate({
    db: database.withoutPlugins(),
    dialect: getDialect('postgres', { dateParser: 'string' }),
    outFile: path.join(import.meta.dirname, '../apps/server/src/database/types.ts'),
    includePattern: 'public.*',
    camelCase: true,
    // Matches the type parsers in connection.ts.
    typeMapping: { int8: 'number', numeric: 'number' },
    customImports: {
      Address: '@corporate-card/core/schemas/primitives',
      Category: '@corporate-card/core/categories',
      ExportFailure: '@corporate-card/core/schemas/accounting',
      ExportFile: '@corporate-card/core/schemas/accounting',
      ExportSettings: '@corporate-card/core/schemas/accounting',
      VatLine: '@corporate-card/core/schemas/accounting',
      XeroOrganisation: '../integrations/xero/identity-api.ts',
      Shipment: '@corporate-card/core/schemas/cards',
    },
    overrides: {
      columns: {
        'accounting_exports.failure': 'ExportFailure | null',
        'accounting_exports.files': 'ColumnType<ExportFile[], string | undefined, string>',
        'accounting_exports.settings': 'ExportSettings',
        'accounting_settings.settings': 'ExportSettings',
        'export_items.failure': 'ExportFailure | null',
        'transaction_codings.vat_lines': 'ColumnType<VatLine[], string, string>',
        'xero_connections.organisations': 'ColumnType<XeroOrganisation[], string, string>',
        'cards.allowed_categories': 'Category[] | null',
        'cards.shipment': 'Shipment | null',
        'cards.shipping_address': 'Address | null',
        'card_requests.shipping_address': 'Address | null',
        'companies.address': 'Address',
        'registrations.address': 'Address',
        'transactions.merchant_category': 'Category',
      },
    },
  });
} finally {
  await database.destroy();
  await dropDatabase(databaseUrl);
}
