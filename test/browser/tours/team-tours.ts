import { DAY_MS } from '@corporate-card/server/durations';
import { createTestCompany } from '../../support/fixtures.ts';
import { inviteTestEmployee } from '../../support/onboarding.ts';
import { clickButton, fillFields, waitForHeading, waitForText } from '../../support/web-app.ts';
import {
  inspectLoadStates,
  inspectOutdatedState,
  inspectSubmitStates,
  inspectToast,
} from './request-states.ts';

async function tourTeam({ server, createPage }, inspectState) {
  const company = await createTestCompany(server, { cardholderCount: 2 });
  await company.admin.patch(`/employees/${company.cardholders[1].id}`, { status: 'disabled' });
  await inviteTestEmployee(company, { firstName: 'Tom', lastName: 'Neumann' });
  server.clock.set(new Date(Date.now() - 8 * DAY_MS));
  await inviteTestEmployee(company);
  server.clock.reset();
  const page = await createPage({ user: company.admin });
  await inspectLoadStates(page, inspectState, {
    name: 'team',
    path: '/employees',
    open: () => page.goto('/team'),
  });
  await waitForText(page, 'Tom Neumann');
  await inspectState(page, 'team');
  await inspectOutdatedState(page, inspectState, 'team');

  const inviteeRow = page.getByRole('row', { name: 'Tom Neumann' });
  await inspectSubmitStates(page, inspectState, {
    name: 'resend',
    path: '/invitations',
    submit: () => clickButton(inviteeRow, 'Resend'),
  });
  await clickButton(page, 'Try again');
  await inspectToast(page, inspectState, { name: 'resend-done', text: 'Invitation sent again' });
  await clickButton(inviteeRow, 'Revoke');
  await inspectState(page, 'revoke');
  await inspectSubmitStates(page, inspectState, {
    name: 'revoke',
    path: '/invitations',
    submit: () => clickButton(page, 'Revoke invitation'),
  });
  await clickButton(page, 'Revoke invitation');
  await inviteeRow.waitFor({ state: 'detached' });
  await inspectToast(page, inspectState, { name: 'revoke-done', text: 'Invitation revoked' });
}

async function tourInviteDialog({ server, openPage }, inspectState) {
  const { admin } = await createTestCompany(server, { cardholderCount: 0 });
  const otherCompany = await createTestCompany(server);
  const page = await openPage('/team', { user: admin });
  await waitForHeading(page, 'It’s just you so far');
  await inspectState(page, 'team-empty');
  await clickButton(page, 'Invite people');
  await inspectState(page, 'invite');
  await fillFields(page, { 'Email addresses': 'tom@suedwind.example, ida@suedwind' });
  await clickButton(page, 'Send invitation');
  await waitForText(page, 'This doesn’t look like an email address');
  await inspectState(page, 'invite-field-error');
  await clickButton(page, 'Cancel');
  await inspectState(page, 'invite-discard');
  await clickButton(page, 'Keep editing');

  const addresses = [
    'Tom Neumann <tom@suedwind.example>',
    'ida@suedwind.example',
    admin.email,
    otherCompany.holder.email,
  ];
  await fillFields(page, { 'Email addresses': addresses.join('\n') });
  await inspectSubmitStates(page, inspectState, {
    name: 'invite',
    path: '/invitations',
    submit: () => clickButton(page, 'Send 4 invitations'),
  });
  await clickButton(page, 'Send 4 invitations');
  await waitForHeading(page, '2 invitations sent');
  await inspectState(page, 'invite-results');
}

export const TEAM_TOURS = [tourTeam, tourInviteDialog];
