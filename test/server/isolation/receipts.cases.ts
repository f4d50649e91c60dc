import { randomUUID } from 'node:crypto';
import { createTestImage, createTestReceipt, createUploadBody } from '../../support/receipts.ts';

function createReceiptCase(suffix) {
  return {
    async createRequest({ holder, transaction }) {
      const receipt = await createTestReceipt(holder, { transaction });
      return { path: `/receipts/${receipt.id}${suffix}` };
    },
  };
}

export const cases = {
  'GET /transactions/:id': {
    createRequest: ({ transaction }) => ({ path: `/transactions/${transaction.id}` }),
  },
  'PUT /transactions/:id/comment': {
    createRequest: ({ transaction }) => ({
      path: `/transactions/${transaction.id}/comment`,
      body: { comment: 'Team lunch' },
    }),
  },
  'PUT /receipts/:id': {
    createRequest: async ({ transaction }) => ({
      path: `/receipts/${randomUUID()}?transactionId=${transaction.id}`,
      body: createUploadBody(await createTestImage().jpeg().toBuffer()),
    }),
  },
  'GET /receipts/:id': createReceiptCase(''),
  'DELETE /receipts/:id': createReceiptCase(''),
  'GET /receipts/:id/file': createReceiptCase('/file'),
  'GET /receipts/:id/thumbnail': createReceiptCase('/thumbnail'),
  'GET /receipts/:id/pages/:pageNumber': createReceiptCase('/pages/1'),
};
