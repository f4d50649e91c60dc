import { idParamsSchema } from '@corporate-card/core/schemas/primitives';
import { approveCompany } from '@corporate-card/server/features/operator/company-terms';
import type { Api } from '@corporate-card/server/http/api';
import type { DevServer } from '../dev-server.ts';

const CREDIT_LIMIT_MINOR = 50_000_00;

/** Simulates the operator, who approves a company on the command line. */
export function registerReviewRoutes(api: Api, { context }: DevServer): void {
  api.get('/companies/under-review', async () => ({
    items: await context.database
      .selectFrom('companies')
      .select(['id', 'name', 'currency', 'timeZone'])
      .where('status', '=', 'under_review')
      .orderBy('createdAt')
      .execute(),
    nextCursor: null,
  }));

  api.post('/companies/:id/approve', { schema: { params: idParamsSchema } }, async ({ params }) => {
    await approveCompany(context, params.id, { creditLimitMinor: CREDIT_LIMIT_MINOR });
    return { approved: true };
  });
}
