import type { Card } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useProfile } from '../../session/use-profile';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { EditLimitRow } from '../card-admin/EditLimitRow';
import { RequestLimitRow } from '../holder-requests/RequestLimitRow';
import { useIssuerUnavailableReason } from './use-card-action';

function useRulesSummary({ allowedCategories, maxTransactionMinor, currency }: Card): string | undefined {
  const { t } = useTranslation(['cards', 'ui']);
  const { formatLimit } = useFormatters();
  if (allowedCategories && maxTransactionMinor !== null) return t('rules.bothRules');
  const [firstCategory, ...otherCategories] = allowedCategories ?? [];
  if (otherCategories.length > 0) return t('rules.categoryCount', { count: otherCategories.length + 1 });
  if (firstCategory) return t('rules.onlyCategory', { category: t(`ui:categories.${firstCategory}`) });
  if (maxTransactionMinor === null) return undefined;
  return t('rules.maximumSummary', { amount: formatLimit(maxTransactionMinor, currency) });
}

export function CardMenu({ card, hasEditLimitRow }: { card: Card; hasEditLimitRow: boolean }) {
  const { t } = useTranslation(['cards', 'general']);
  const navigation = useNavigation();
  const { user } = useProfile();
  const isAdmin = user.role === 'admin';
  const issuerReason = useIssuerUnavailableReason();
  const rulesSummary = useRulesSummary(card);
  const params = { cardId: card.id };
  const isTerminated = card.status === 'terminated';
  const isActivated = !isTerminated && card.status !== 'requested';

  return (
    <Group>
      {isActivated && !isAdmin && <RequestLimitRow cardId={card.id} />}
      {!isTerminated && isAdmin && hasEditLimitRow && <EditLimitRow card={card} />}
      {!isTerminated && (
        <Row
          icon={SlidersHorizontal}
          title={t('rules.title')}
          value={rulesSummary}
          onPress={() => navigation.navigate(isAdmin ? 'EditRules' : 'SpendingRules', params)}
        />
      )}
      {card.status !== 'requested' && (
        <Row
          icon={ArrowLeftRight}
          title={t('general:tabs.transactions')}
          onPress={() => navigation.navigate('CardTransactions', params)}
        />
      )}
      {!isTerminated && (
        <Row
          icon={ShieldAlert}
          title={t('report.action')}
          isDestructive
          disabledReason={issuerReason}
          onPress={() => navigation.navigate('ReportCard', params)}
        />
      )}
    </Group>
  );
}
