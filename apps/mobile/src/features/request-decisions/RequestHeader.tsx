import type { CardRequest } from '@corporate-card/core/schemas/card-requests';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Badge } from '../../ui/Badge';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { Panel } from '../../ui/Group';
import { PersonHeader } from '../../ui/PersonHeader';
import { Text } from '../../ui/Text';
import { useSeparator } from '../../ui/use-separator';
import { REQUEST_TONES } from './request-tones';

/** Who requests what, and why. */
export function RequestHeader({
  request: { holderName, kind, status, reason, createdAt },
}: {
  request: CardRequest;
}) {
  const { t } = useTranslation('requestDecisions');
  const { formatInstant } = useFormatters();
  const separator = useSeparator();
  return (
    <>
      <ConnectionNotice />
      <PersonHeader
        name={holderName}
        subtitle={[t(`kinds.${kind}`), formatInstant(createdAt)].join(separator)}
      >
        {status !== 'open' && <Badge label={t(`statuses.${status}`)} tone={REQUEST_TONES[status]} />}
      </PersonHeader>
      {reason ? (
        <Panel>
          <Text>{t('quote', { text: reason })}</Text>
        </Panel>
      ) : null}
    </>
  );
}
