import { cashbackSchema } from '@corporate-card/core/schemas/cashback';
import type { Feature } from '../../feature.ts';
import { creditDueCashback } from './credit-cashback.ts';
import { getCashback } from './get-cashback.ts';

export const cashbackFeature: Feature = {
  registerRoutes(api, context) {
    api.get('/cashback', { schema: { response: { 200: cashbackSchema } } }, (request) =>
      getCashback(context, request.actor),
    );
  },
  // Every time zone's midnight falls on a quarter hour.
  schedules: [{ name: 'credit-due-cashback', cron: '*/15 * * * *', run: creditDueCashback }],
};
