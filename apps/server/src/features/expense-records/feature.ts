import {
  businessMealRecordSchema,
  lostReceiptDeclarationSchema,
} from '@corporate-card/core/schemas/expense-records';
import { idParamsSchema } from '@corporate-card/core/schemas/primitives';
import { receiptSchema } from '@corporate-card/core/schemas/receipts';
import type { Feature } from '../../feature.ts';
import { createBusinessMealRecord } from './business-meal-record.ts';
import { createLostReceiptDeclaration } from './lost-receipt-declaration.ts';

const RECORD_SCHEMA = { params: idParamsSchema, response: { 200: receiptSchema } };

export const expenseRecordsFeature: Feature = {
  registerRoutes(api, context) {
    api.put(
      '/lost-receipt-declarations/:id',
      { schema: { ...RECORD_SCHEMA, body: lostReceiptDeclarationSchema } },
      ({ actor, params, body }) => createLostReceiptDeclaration(context, actor, params.id, body),
    );

    api.put(
      '/business-meal-records/:id',
      { schema: { ...RECORD_SCHEMA, body: businessMealRecordSchema } },
      ({ actor, params, body }) => createBusinessMealRecord(context, actor, params.id, body),
    );
  },
};
