import type { CardRequest } from '@corporate-card/core/schemas/card-requests';
import { useNavigation } from '@react-navigation/native';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/Button';
import { DetailRow } from '../../ui/DetailRow';
import { FormScreen } from '../../ui/FormScreen';
import { Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { RequestedCardRows } from './RequestedCardRows';
import { RequestHeader } from './RequestHeader';

/** A request that the user cannot decide: it is closed, or the user is its holder and no admin. */
export function RequestOutcome({ request }: { request: CardRequest }) {
  const { t } = useTranslation(['requestDecisions', 'cardAdmin']);
  const navigation = useNavigation();
  const { formatLimit, formatInstant } = useFormatters();
  const { cardId, currency, approvedLimitMinor, approvedDuration, deciderName, decisionNote, closedAt } =
    request;

  return (
    <FormScreen
      footer={
        cardId && (
          <Button
            variant="secondary"
            label={t('openCard')}
            onPress={() => navigation.navigate('CardDetail', { cardId })}
          />
        )
      }
    >
      <RequestHeader request={request} />
      {decisionNote ? (
        <Notice
          icon={MessageSquareQuote}
          title={deciderName ?? undefined}
          message={t('quote', { text: decisionNote })}
        />
      ) : null}
      <Group>
        <RequestedCardRows request={request} />
        <DetailRow label={t('requestedLimit')} value={formatLimit(request.requestedLimitMinor, currency)} />
      </Group>
      {closedAt && (
        <Group>
          {approvedLimitMinor !== null && (
            <DetailRow label={t('approvedLimit')} value={formatLimit(approvedLimitMinor, currency)} />
          )}
          {request.kind === 'higher_limit' && approvedDuration && (
            <DetailRow label={t('cardAdmin:limit.duration')} value={t(`durations.${approvedDuration}`)} />
          )}
          {deciderName && <DetailRow label={t('decider')} value={deciderName} />}
          <DetailRow label={t('closedAt')} value={formatInstant(closedAt)} />
        </Group>
      )}
    </FormScreen>
  );
}
