import type { CardRequest } from '@corporate-card/core/schemas/card-requests';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Amount } from '../../ui/Amount';
import { Avatar } from '../../ui/Avatar';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Row } from '../../ui/Row';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { TONE_COLORS } from '../../ui/tones';
import { REQUEST_TONES } from './request-tones';
import { useCompanyRequests } from './use-requests';

const STATES = ['open', 'closed'] as const;

function RequestRow({ request }: { request: CardRequest }) {
  const { t } = useTranslation('requestDecisions');
  const navigation = useNavigation();
  const { formatLimit, formatInstant } = useFormatters();
  const isLargeText = useIsLargeText();
  const { holderName, status, currency } = request;
  const limitMinor = request.approvedLimitMinor ?? request.requestedLimitMinor;
  const kind = t(`kinds.${request.kind}`);
  const isOpen = status === 'open';
  const caption = isOpen ? formatInstant(request.createdAt) : t(`statuses.${status}`);

  return (
    <Row
      title={holderName}
      subtitle={kind}
      accessibilityLabel={[holderName, kind, formatLimit(limitMinor, currency), caption].join(', ')}
      leading={!isLargeText && <Avatar name={holderName} />}
      trailing={
        <>
          <Amount amountMinor={limitMinor} currency={currency} omitZeroFraction />
          <Text variant="label" color={isOpen ? 'secondary' : TONE_COLORS[REQUEST_TONES[status]].foreground}>
            {caption}
          </Text>
        </>
      }
      onPress={() => navigation.navigate('RequestDecision', { requestId: request.id })}
    />
  );
}

export function CompanyRequestsScreen() {
  const { t } = useTranslation('requestDecisions');
  const [state, setState] = useState<(typeof STATES)[number]>('open');
  const query = useCompanyRequests(state);
  const isLargeText = useIsLargeText();

  return (
    <PagedList
      query={query}
      header={
        <>
          {query.data && <ConnectionNotice />}
          <SegmentedControl
            label={t('listTitle')}
            options={STATES.map((value) => ({ value, label: t(`states.${value}`) }))}
            value={state}
            onChange={setState}
          />
        </>
      }
      renderRow={(request) => <RequestRow request={request} />}
      // With large text, a row's caption is a fourth line.
      skeletonRow={{ leading: 'avatar', hasDetail: isLargeText }}
      empty={
        <EmptyState
          illustration="mail"
          title={t(`empty.${state}.title`)}
          message={t(`empty.${state}.message`)}
        />
      }
    />
  );
}
