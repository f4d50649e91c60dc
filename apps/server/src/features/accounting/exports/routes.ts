import {
  accountingExportSchema,
  createExportSchema,
  exportFileParamsSchema,
} from '@corporate-card/core/schemas/accounting';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@corporate-card/core/schemas/primitives';
import type { ServerContext } from '../../../context.ts';
import type { Api } from '../../../http/api.ts';
import { createExport } from './create-export.ts';
import { getExport, listExports, openExportFile } from './export-queries.ts';

function getContentType(fileName: string): string {
  if (fileName.endsWith('.zip')) return 'application/zip';
  return `text/csv; charset=${fileName.startsWith('EXTF_') ? 'windows-1252' : 'utf-8'}`;
}

export function registerExportRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'admin' } as const;
  const response = { 200: accountingExportSchema };

  api.post('/accounting/exports', { config, schema: { body: createExportSchema, response } }, (request) =>
    createExport(context, request.actor, request.body),
  );

  api.get(
    '/accounting/exports',
    {
      config,
      schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(accountingExportSchema) } },
    },
    (request) => listExports(context, request.actor, request.query),
  );

  api.get('/accounting/exports/:id', { config, schema: { params: idParamsSchema, response } }, (request) =>
    getExport(context, request.actor, request.params.id),
  );

  api.get(
    '/accounting/exports/:id/files/:name',
    { config, schema: { params: exportFileParamsSchema } },
    async (request, reply) => {
      const { content, sizeBytes } = await openExportFile(context, request.actor, request.params);
      return reply
        .type(getContentType(request.params.name))
        .header('content-length', sizeBytes)
        .header('content-disposition', `attachment; filename="${request.params.name}"`)
        .send(content);
    },
  );
}
