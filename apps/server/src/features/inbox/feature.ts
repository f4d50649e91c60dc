import {
  attachInboxItemSchema,
  inboxItemSchema,
  inboxPageSchema,
  inboxSummarySchema,
} from '@corporate-card/core/schemas/inbox';
import { idParamsSchema, pageQuerySchema } from '@corporate-card/core/schemas/primitives';
import type { Feature } from '../../feature.ts';
import { defineJob } from '../../jobs/definitions.ts';
import { EXTRACTION_PROCESS_COUNT } from '../extraction/extract-receipt.ts';
import { transactionChangedTopic } from '../ledger/topics.ts';
import { receiptStoredTopic } from '../receipts/topics.ts';
import { attachWaitingReceipt } from './attach-automatically.ts';
import { attachManually, undoAttachment } from './change-attachment.ts';
import { getInboxItem, listInboxItems } from './inbox-items.ts';
import { getInboxSummary } from './inbox-summary.ts';
import { processReceipt } from './process-receipt.ts';
import { returnReceiptToInbox } from './return-receipt.ts';

const ITEM_SCHEMA = { params: idParamsSchema, response: { 200: inboxItemSchema } };

export const inboxFeature: Feature = {
  registerRoutes(api, context) {
    api.get(
      '/inbox',
      { schema: { querystring: pageQuerySchema, response: { 200: inboxPageSchema } } },
      (request) => listInboxItems(context, request.actor, request.query),
    );

    api.get('/inbox/summary', { schema: { response: { 200: inboxSummarySchema } } }, (request) =>
      getInboxSummary(context, request.actor),
    );

    api.get('/inbox/:id', { schema: ITEM_SCHEMA }, ({ actor, params }) =>
      getInboxItem(context, actor, params.id),
    );

    api.put(
      '/inbox/:id/transaction',
      { schema: { ...ITEM_SCHEMA, body: attachInboxItemSchema } },
      async ({ actor, params, body }) => {
        await attachManually(context, actor, params.id, body.transactionId);
        return getInboxItem(context, actor, params.id);
      },
    );

    api.delete('/inbox/:id/transaction', { schema: ITEM_SCHEMA }, async ({ actor, params }) => {
      await undoAttachment(context, actor, params.id);
      return getInboxItem(context, actor, params.id);
    });
  },

  jobs: [
    defineJob({
      name: 'process-receipt',
      topic: receiptStoredTopic,
      concurrency: EXTRACTION_PROCESS_COUNT,
      run: (context, { receiptId }) => processReceipt(context, receiptId),
    }),
    defineJob({
      name: 'attach-waiting-receipt',
      topic: transactionChangedTopic,
      filter: ({ change }) => change === 'authorized' || change === 'settled' || change === 'refunded',
      run: attachWaitingReceipt,
    }),
    defineJob({
      name: 'return-receipt-to-inbox',
      topic: transactionChangedTopic,
      filter: ({ change }) => change === 'released',
      run: returnReceiptToInbox,
    }),
  ],
};
