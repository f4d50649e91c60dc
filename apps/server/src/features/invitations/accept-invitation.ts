import type { AcceptInvitationInput } from '@corporate-card/core/schemas/onboarding';
import type { ServerContext } from '../../context.ts';
import { hashPassword } from '../access/passwords.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { getUserSearchText } from '../companies/user-search-text.ts';
import { consumeEmailLink, createInvalidLinkError, getLinkSubjectId } from '../email-links/email-links.ts';
import { selectRecipients } from '../email-links/link-recipient.ts';
import { publishEmployeeChange } from '../employees/publish-employee-change.ts';
import { normalizePhoneNumber } from '../profile/phone-number.ts';

export async function getInvitee(context: ServerContext, token: string) {
  const userId = await getLinkSubjectId(context, 'invitation', token);
  return selectRecipients(context.database, 'invited')
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(createInvalidLinkError);
}

export async function acceptInvitation(context: ServerContext, input: AcceptInvitationInput): Promise<void> {
  const { token, firstName, lastName, locale } = input;
  const { id, email, companyId, companyAddress } = await getInvitee(context, token);
  const phoneNumber = normalizePhoneNumber(input.phoneNumber, companyAddress.country);
  const passwordHash = await hashPassword(input.password);
  const searchText = getUserSearchText({ firstName, lastName, email });

  await context.database.transaction().execute(async (transaction) => {
    await consumeEmailLink(transaction, token);
    await transaction
      .updateTable('users')
      .set({ status: 'active', firstName, lastName, searchText, phoneNumber, passwordHash, locale })
      .where('id', '=', id)
      .where('status', '=', 'invited')
      .returning('id')
      .executeTakeFirstOrThrow(createInvalidLinkError);
    await recordAuditEvent(transaction, {
      companyId,
      actorId: id,
      action: 'invitation.accepted',
      at: context.clock.now(),
    });
  });
  publishEmployeeChange(context, companyId);
}
