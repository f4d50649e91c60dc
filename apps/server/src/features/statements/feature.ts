import { createPageSchema, pageQuerySchema } from '@corporate-card/core/schemas/primitives';
import {
  statementFileParamsSchema,
  statementFileQuerySchema,
  statementSchema,
} from '@corporate-card/core/schemas/statements';
import type { Feature } from '../../feature.ts';
import { defineJob } from '../../jobs/definitions.ts';
import { enqueueClosedStatements, prerenderStatement, statementClosedTopic } from './prerender-statements.ts';
import { openStatementFile } from './statement-file.ts';
import { listStatements } from './statement-summaries.ts';

export const statementsFeature: Feature = {
  registerRoutes(api, context) {
    const config = { access: 'admin' } as const;

    api.get(
      '/statements',
      {
        config,
        schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(statementSchema) } },
      },
      (request) => listStatements(context, request.actor, request.query),
    );

    api.get(
      '/statements/:month/:format',
      { config, schema: { params: statementFileParamsSchema, querystring: statementFileQuerySchema } },
      async (request, reply) => {
        const { name, contentType, content } = await openStatementFile(context, request.actor, {
          ...request.params,
          ...request.query,
        });
        return reply
          .type(contentType)
          .header('content-disposition', `attachment; filename="${name}"`)
          .send(content);
      },
    );
  },
  jobs: [
    defineJob({
      name: 'prerender-statement',
      topic: statementClosedTopic,
      concurrency: 1,
      run: prerenderStatement,
    }),
  ],
  schedules: [{ name: 'announce-closed-statements', cron: '10 * * * *', run: enqueueClosedStatements }],
};
