import type { Locale } from '@corporate-card/core/locales';
import { formatMoney } from '@corporate-card/core/money';
import type { CardRequest } from '@corporate-card/core/schemas/card-requests';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { selectActiveAdmins } from '../companies/active-admins.ts';
import { notifyUser, type NotificationText } from '../notifications/notify-user.ts';

const TEXTS = {
  en: {
    cardNames: { virtual: 'Virtual card', physical: 'Physical card' },
    requestTitleFormatters: {
      higher_limit: (name: string) => `${name} requests a higher limit`,
      new_card: (name: string) => `${name} requests a card`,
    },
    approvedTitles: { higher_limit: 'Higher limit approved', new_card: 'Card request approved' },
    rejectedTitles: { higher_limit: 'Higher limit rejected', new_card: 'Card request rejected' },
    durations: { this_month: 'for this month', permanent: 'a month' },
  },
  de: {
    cardNames: { virtual: 'Virtuelle Karte', physical: 'Physische Karte' },
    requestTitleFormatters: {
      higher_limit: (name: string) => `${name} bittet um ein höheres Limit`,
      new_card: (name: string) => `${name} bittet um eine Karte`,
    },
    approvedTitles: { higher_limit: 'Höheres Limit genehmigt', new_card: 'Kartenanfrage genehmigt' },
    rejectedTitles: { higher_limit: 'Höheres Limit abgelehnt', new_card: 'Kartenanfrage abgelehnt' },
    durations: { this_month: 'für diesen Monat', permanent: 'pro Monat' },
  },
};

/** For example "Software: €800 for this month", followed by `note` on a second line. */
function formatBody(request: CardRequest, note: string | null, locale: Locale): string {
  const texts = TEXTS[locale];
  const limitMinor = request.approvedLimitMinor ?? request.requestedLimitMinor;
  const limit = formatMoney(limitMinor, request.currency, locale, { omitZeroFraction: true });
  const duration = request.approvedDuration ? ` ${texts.durations[request.approvedDuration]}` : '';
  const summary = `${request.cardLabel ?? texts.cardNames[request.cardType]}: ${limit}${duration}`;
  return note ? `${summary}\n${note}` : summary;
}

export async function notifyAdminsOfRequest(
  transaction: Database,
  companyId: string,
  request: CardRequest,
): Promise<void> {
  const admins = await selectActiveAdmins(transaction, companyId)
    .select('id')
    .where('id', '<>', request.holderId)
    .execute();
  const getText = (locale: Locale): NotificationText => ({
    title: TEXTS[locale].requestTitleFormatters[request.kind](request.holderName),
    body: formatBody(request, request.reason, locale),
  });
  for (const admin of admins) {
    await notifyUser(transaction, {
      userId: admin.id,
      kind: 'requests',
      target: { type: 'request', requestId: request.id },
      getText,
    });
  }
}

export async function notifyHolderOfDecision(transaction: Database, request: CardRequest): Promise<void> {
  const { id: requestId, cardId } = request;
  const isApproved = request.status === 'approved';
  await notifyUser(transaction, {
    userId: request.holderId,
    kind: 'requests',
    target: isApproved && cardId ? { type: 'card', cardId } : { type: 'request', requestId },
    getText: (locale) => ({
      title: TEXTS[locale][isApproved ? 'approvedTitles' : 'rejectedTitles'][request.kind],
      body: formatBody(request, request.decisionNote, locale),
    }),
  });
}

/** Makes the holder and the admins refetch their requests. Call it after the commit. */
export function publishRequestChange(
  { liveEvents }: ServerContext,
  companyId: string,
  holderId: string,
): void {
  liveEvents.publishChange({
    type: 'invalidation',
    topic: 'requests',
    audience: 'user_and_admins',
    companyId,
    userId: holderId,
  });
}
