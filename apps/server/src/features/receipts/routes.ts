import { MAX_RECEIPT_SIZE_BYTES } from '@corporate-card/core/limits';
import { idParamsSchema } from '@corporate-card/core/schemas/primitives';
import {
  receiptPageParamsSchema,
  receiptSchema,
  updateCommentSchema,
  uploadReceiptQuerySchema,
} from '@corporate-card/core/schemas/receipts';
import { transactionDetailSchema } from '@corporate-card/core/schemas/transactions';
import multipart from '@fastify/multipart';
import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';
import { deleteReceipt } from './delete-receipt.ts';
import { FILE_EXTENSIONS, getThumbnailPath, getReceiptPage } from './receipt-files.ts';
import { getAccessibleReceipt, toReceipt } from './receipt-queries.ts';
import { receiveUpload } from './receive-upload.ts';
import { getTransactionDetail } from './transaction-detail.ts';
import { updateComment } from './update-comment.ts';

const UPLOAD_LIMITS = { fileSize: MAX_RECEIPT_SIZE_BYTES, files: 1, fields: 5, fieldSize: 1024 };

function registerTransactionRoutes(api: Api, context: ServerContext): void {
  const response = { 200: transactionDetailSchema };

  api.get('/transactions/:id', { schema: { params: idParamsSchema, response } }, async ({ actor, params }) =>
    getTransactionDetail(context, actor, params.id),
  );

  api.put(
    '/transactions/:id/comment',
    { schema: { params: idParamsSchema, body: updateCommentSchema, response } },
    async ({ actor, params, body }) => {
      await updateComment(context, actor, params.id, body.comment);
      return getTransactionDetail(context, actor, params.id);
    },
  );
}

function registerReceiptRoutes(api: Api, context: ServerContext): void {
  const response = { 200: receiptSchema };

  api.put(
    '/receipts/:id',
    {
      schema: {
        description: 'Stores the multipart part `file`. Without transactionId the receipt goes to the inbox.',
        consumes: ['multipart/form-data'],
        params: idParamsSchema,
        querystring: uploadReceiptQuerySchema,
        response,
      },
    },
    async (request) =>
      toReceipt(
        await receiveUpload(context, request, request.params.id, request.query.transactionId ?? null),
      ),
  );

  api.get('/receipts/:id', { schema: { params: idParamsSchema, response } }, async ({ actor, params }) =>
    toReceipt(await getAccessibleReceipt(context, actor, params.id)),
  );

  api.delete('/receipts/:id', { schema: { params: idParamsSchema } }, async ({ actor, params }, reply) => {
    await deleteReceipt(context, actor, params.id);
    return reply.status(204).send();
  });
}

function registerFileRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/receipts/:id/file',
    { schema: { description: 'The uploaded bytes.', params: idParamsSchema } },
    async ({ actor, params }, reply) => {
      const { id, mimeType, storagePath, sizeBytes } = await getAccessibleReceipt(context, actor, params.id);
      const stream = await context.fileStorage.openReadStream(storagePath);
      return reply
        .type(mimeType)
        .header('content-length', sizeBytes)
        .header('content-disposition', `attachment; filename="${id}.${FILE_EXTENSIONS[mimeType]}"`)
        .send(stream);
    },
  );

  api.get(
    '/receipts/:id/thumbnail',
    { schema: { description: 'A small JPEG of the first page.', params: idParamsSchema } },
    async ({ actor, params }, reply) => {
      const { storagePath } = await getAccessibleReceipt(context, actor, params.id);
      const jpeg = await context.fileStorage.readFile(getThumbnailPath(storagePath));
      return reply.type('image/jpeg').send(jpeg);
    },
  );

  api.get(
    '/receipts/:id/pages/:pageNumber',
    {
      schema: { description: 'A JPEG of the page, for every receipt type.', params: receiptPageParamsSchema },
    },
    async ({ actor, params }, reply) => {
      const receipt = await getAccessibleReceipt(context, actor, params.id);
      const jpeg = await getReceiptPage(context, receipt, params.pageNumber);
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}

export async function registerRoutes(api: Api, context: ServerContext): Promise<void> {
  await api.register(multipart, { limits: UPLOAD_LIMITS });
  registerTransactionRoutes(api, context);
  registerReceiptRoutes(api, context);
  registerFileRoutes(api, context);
}
