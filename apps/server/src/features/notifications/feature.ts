import type { Feature } from '../../feature.ts';
import { defineJob } from '../../jobs/definitions.ts';
import { transactionChangedTopic } from '../ledger/topics.ts';
import { deliverPush } from './deliver-push.ts';
import { sendMissingReceiptReminders } from './missing-receipts.ts';
import { pushRequestedTopic } from './notify-user.ts';
import { notifyTransactionChange, requiresNotification } from './transaction-notifications.ts';

export const notificationsFeature: Feature = {
  jobs: [
    defineJob({
      name: 'notify-transaction-change',
      topic: transactionChangedTopic,
      filter: requiresNotification,
      run: notifyTransactionChange,
    }),
    defineJob({ name: 'deliver-push', topic: pushRequestedTopic, concurrency: 50, run: deliverPush }),
  ],
  schedules: [
    { name: 'send-missing-receipt-reminders', cron: '0 * * * *', run: sendMissingReceiptReminders },
  ],
};
