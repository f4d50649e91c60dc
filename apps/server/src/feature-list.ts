import type { Feature } from './feature.ts';
import { accountingFeature } from './features/accounting/feature.ts';
import { adminOverviewFeature } from './features/admin-overview/feature.ts';
import { cardRequestsFeature } from './features/card-requests/feature.ts';
import { cardsFeature } from './features/cards/feature.ts';
import { cashbackFeature } from './features/cashback/feature.ts';
import { devicesFeature } from './features/devices/feature.ts';
import { emailLinksFeature } from './features/email-links/feature.ts';
import { employeesFeature } from './features/employees/feature.ts';
import { expenseRecordsFeature } from './features/expense-records/feature.ts';
import { healthFeature } from './features/health/feature.ts';
import { inboundEmailFeature } from './features/inbound-email/feature.ts';
import { inboxFeature } from './features/inbox/feature.ts';
import { invitationsFeature } from './features/invitations/feature.ts';
import { liveEventsFeature } from './features/live-events/feature.ts';
import { notificationsFeature } from './features/notifications/feature.ts';
import { operatorFeature } from './features/operator/feature.ts';
import { passwordResetFeature } from './features/password-reset/feature.ts';
import { perksFeature } from './features/perks/feature.ts';
import { profileFeature } from './features/profile/feature.ts';
import { rateLimitsFeature } from './features/rate-limits/feature.ts';
import { receiptsFeature } from './features/receipts/feature.ts';
import { registrationFeature } from './features/registration/feature.ts';
import { sessionsFeature } from './features/sessions/feature.ts';
import { signInFeature } from './features/sign-in/feature.ts';
import { statementsFeature } from './features/statements/feature.ts';
import { transactionsFeature } from './features/transactions/feature.ts';
import { webSessionsFeature } from './features/web-sessions/feature.ts';

export const FEATURES: Feature[] = [
  healthFeature,
  rateLimitsFeature,
  signInFeature,
  sessionsFeature,
  emailLinksFeature,
  registrationFeature,
  invitationsFeature,
  passwordResetFeature,
  webSessionsFeature,
  profileFeature,
  devicesFeature,
  notificationsFeature,
  cashbackFeature,
  perksFeature,
  operatorFeature,
  cardsFeature,
  transactionsFeature,
  receiptsFeature,
  accountingFeature,
  statementsFeature,
  liveEventsFeature,
  adminOverviewFeature,
  employeesFeature,
  cardRequestsFeature,
  inboxFeature,
  inboundEmailFeature,
  expenseRecordsFeature,
];
