import { once } from 'node:events';
import pg from 'pg';
import { expect, test } from 'vitest';
import { createTemporaryDatabaseUrl, dropDatabase, prepareDevDatabase } from './database.ts';

test('drops a database that has an open connection', async () => {
  const databaseUrl = createTemporaryDatabaseUrl('test');
  await prepareDevDatabase(databaseUrl);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const disconnection = once(client, 'error').then(() => client.end());

  await dropDatabase(databaseUrl);

  await disconnection;
  await expect(new pg.Client(databaseUrl).connect()).rejects.toThrow('does not exist');
});
