import { once } from 'node:events';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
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

test('rejects a database that has tables but not the schema of the dev server', async () => {
  const databaseUrl = createTemporaryDatabaseUrl('test');
  await prepareDevDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const client = await new pg.Client(databaseUrl).connect();
  await client.query('drop schema dev cascade; create table customers (id integer)');
  await client.end();

  await expect(prepareDevDatabase(databaseUrl)).rejects.toThrow('was not initialized by the dev server');
});
