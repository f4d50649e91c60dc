import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { DAY_MS, HOUR_MS } from '../../durations.ts';
import { DomainError } from '../../errors.ts';
import { getThumbnailPath } from './receipt-files.ts';

// An upload can claim its files only long before their deletion is due, so no receipt names a deleted file.
const MAX_CLAIM_AGE_MS = HOUR_MS;
const MIN_DELETION_AGE_MS = DAY_MS;
const MAX_DELETION_COUNT = 10_000;

/** Call it before writing the files, so that they are found if the upload fails or its process crashes. */
export async function registerPendingFiles(
  database: Database,
  storagePath: string,
  now: Date,
): Promise<void> {
  await database.insertInto('pendingReceiptFiles').values({ storagePath, createdAt: now }).execute();
}

/** Call it in the database transaction that inserts the receipt. */
export async function claimPendingFiles(database: Database, storagePath: string, now: Date): Promise<void> {
  await database
    .deleteFrom('pendingReceiptFiles')
    .where('storagePath', '=', storagePath)
    .where('createdAt', '>', new Date(now.getTime() - MAX_CLAIM_AGE_MS))
    .returning('storagePath')
    .executeTakeFirstOrThrow(
      () => new DomainError('service_unavailable', 'Storing the file timed out; retry the request'),
    );
}

export async function deleteOrphanedFiles({ database, fileStorage, clock }: ServerContext): Promise<void> {
  const orphans = await database
    .selectFrom('pendingReceiptFiles')
    .select('storagePath')
    .where('createdAt', '<', new Date(clock.now().getTime() - MIN_DELETION_AGE_MS))
    .limit(MAX_DELETION_COUNT)
    // A locked row belongs to an upload that has claimed it and not committed yet.
    .forUpdate()
    .skipLocked()
    .execute();
  for (const { storagePath } of orphans) {
    await fileStorage.deleteFile(storagePath);
    await fileStorage.deleteFile(getThumbnailPath(storagePath));
    await database.deleteFrom('pendingReceiptFiles').where('storagePath', '=', storagePath).execute();
  }
}
