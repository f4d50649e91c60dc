import { createInvitations } from '@corporate-card/server/features/invitations/manage-invitations';
import type { DevServer } from '../dev-server.ts';
import type { DemoCompany } from './demo-company.ts';
import { getDemoEmail } from './employees.ts';

const INVITEE_NAME = { firstName: 'Tom', lastName: 'Neumann' };

/** The invitation's email reaches the dev console once the job workers run. */
export async function inviteDemoEmployee({ context }: DevServer, { admin }: DemoCompany): Promise<void> {
  const invitees = [{ ...INVITEE_NAME, email: getDemoEmail(INVITEE_NAME) }];
  await createInvitations(context, admin, { invitees, role: 'cardholder' });
}
