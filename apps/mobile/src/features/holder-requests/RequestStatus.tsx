import { withdrawCardRequest } from '@corporate-card/core/client/card-requests';
import type { CardRequest } from '@corporate-card/core/schemas/card-requests';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useApi } from '../../session/SessionContext';
import { Notice } from '../../ui/Notice';
import { useChangeAnnouncement } from '../../ui/use-announcement';
import { useErrorToast } from '../../ui/use-error-toast';
import { useRequestMutation } from './use-own-requests';

function useSubject(request: CardRequest): string {
  const { t } = useTranslation(['holderRequests', 'ui']);
  const { formatLimit, formatDate } = useFormatters();
  const limit = formatLimit(request.approvedLimitMinor ?? request.requestedLimitMinor, request.currency);
  if (request.kind === 'new_card')
    return t('status.card', { card: t(`ui:cardTitles.${request.cardType}`), limit });
  if (request.approvedDuration !== 'this_month' || !request.closedAt) return t('status.limit', { limit });
  return t('status.temporaryLimit', { limit, month: formatDate(request.closedAt, 'month') });
}

/** The live status of the user's request. */
export function RequestStatus({ request }: { request: CardRequest }) {
  const { t } = useTranslation('holderRequests');
  const api = useApi();
  const showErrorToast = useErrorToast();
  const subject = useSubject(request);
  const withdrawal = useRequestMutation(() => withdrawCardRequest(api, request.id));

  const title = t(`status.${request.status}`, { name: request.deciderName ?? '' });
  useChangeAnnouncement(title);

  function withdrawRequest() {
    if (withdrawal.isPending) return;
    withdrawal.mutate(undefined, { onError: showErrorToast });
  }

  if (request.status === 'open') {
    const label = t(withdrawal.isPending ? 'status.withdrawing' : 'status.withdraw');
    return (
      <Notice icon={Clock} title={title} message={subject} action={{ label, onPress: withdrawRequest }} />
    );
  }
  const note = request.decisionNote && t('status.note', { note: request.decisionNote });
  return (
    <Notice
      tone={request.status === 'approved' ? 'positive' : 'danger'}
      isPersistent
      title={title}
      message={[subject, note].filter(Boolean).join('\n')}
    />
  );
}
