import {
  challengeSchema,
  loginSchema,
  verifiedSessionSchema,
  verifySchema,
} from '@corporate-card/core/schemas/sign-in';
import type { Feature } from '../../feature.ts';
import { limitFailuresByAddress } from '../rate-limits/address-failure-limit.ts';
import { deleteExpiredChallenges, verifySignInCode } from './challenges.ts';
import { requestSignInCode } from './request-sign-in-code.ts';
import { ADDRESS_FAILURE_LIMIT } from './sign-in-limits.ts';

export const signInFeature: Feature = {
  registerRoutes(api, context) {
    api.post(
      '/auth/login',
      { config: { access: 'public' }, schema: { body: loginSchema, response: { 200: challengeSchema } } },
      (request) =>
        limitFailuresByAddress(request, ADDRESS_FAILURE_LIMIT, () =>
          requestSignInCode(context, request.body),
        ),
    );

    api.post(
      '/auth/verify',
      {
        config: { access: 'public' },
        schema: { body: verifySchema, response: { 200: verifiedSessionSchema } },
      },
      (request) => verifySignInCode(context, api.jwt, request.body),
    );
  },
  schedules: [
    { name: 'delete-expired-sign-in-challenges', cron: '19 * * * *', run: deleteExpiredChallenges },
  ],
};
