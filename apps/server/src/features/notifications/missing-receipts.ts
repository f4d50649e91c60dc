import { getCalendarDate } from '@corporate-card/core/periods';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { NOTIFICATION_TEXTS } from './notification-texts.ts';
import { notifyUser } from './notify-user.ts';

const FIRST_REMINDER_HOUR = 9;
const LAST_REMINDER_HOUR = 17;

async function notifyMissingReceipts(
  database: Database,
  userId: string,
  missingCount: number,
): Promise<void> {
  await notifyUser(database, {
    userId,
    kind: 'receipts',
    target: { type: 'missing_receipts' },
    getText: (locale) => ({
      title: NOTIFICATION_TEXTS[locale].formatMissingReceiptsTitle(missingCount),
      body: NOTIFICATION_TEXTS[locale].formatMissingReceiptsBody(missingCount),
    }),
  });
}

function isDaytime(instant: Date, timeZone: string): boolean {
  const hour = Number(instant.toLocaleTimeString('en-GB', { timeZone, hour: 'numeric', hourCycle: 'h23' }));
  return hour >= FIRST_REMINDER_HOUR && hour <= LAST_REMINDER_HOUR;
}

async function listHoldersToRemind(database: Database, timeZone: string, date: string) {
  const pushTokens = database.selectFrom('sessions').innerJoin('pushTokens', 'sessionId', 'sessions.id');
  const holders = await database
    .selectFrom('missingReceiptCounts')
    .innerJoin('companies', 'companies.id', 'companyId')
    .leftJoin('missingReceiptNotifications', 'missingReceiptNotifications.userId', 'holderId')
    .leftJoin('adminReminders', 'adminReminders.userId', 'holderId')
    .select(['holderId', 'missingCount', 'remindedAt'])
    .where('missingCount', '>', 0)
    .where('timeZone', '=', timeZone)
    .where((row) => row.or([row('notifiedDate', 'is', null), row('notifiedDate', '<', date)]))
    .where('holderId', 'in', pushTokens.select('sessions.userId'))
    .execute();
  // An admin's reminder replaces the automatic one of the same day.
  return holders.filter(({ remindedAt }) => !remindedAt || getCalendarDate(remindedAt, timeZone) !== date);
}

/** Returns false if another worker has already reminded the user on that date. */
async function claimReminder(transaction: Database, userId: string, notifiedDate: string): Promise<boolean> {
  const row = await transaction
    .insertInto('missingReceiptNotifications')
    .values({ userId, notifiedDate })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ notifiedDate })
        .where('missingReceiptNotifications.notifiedDate', '<', notifiedDate),
    )
    .returning('userId')
    .executeTakeFirst();
  return row !== undefined;
}

export async function sendMissingReceiptReminders({ database, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  const companies = await database.selectFrom('companies').select('timeZone').distinct().execute();
  for (const { timeZone } of companies.filter((company) => isDaytime(now, company.timeZone))) {
    const date = getCalendarDate(now, timeZone);
    for (const { holderId, missingCount } of await listHoldersToRemind(database, timeZone, date)) {
      await database.transaction().execute(async (transaction) => {
        const isClaimed = await claimReminder(transaction, holderId, date);
        if (isClaimed) await notifyMissingReceipts(transaction, holderId, missingCount);
      });
    }
  }
}
