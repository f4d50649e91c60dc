import type { Card } from '@corporate-card/core/schemas/cards';
import { addDays } from '@corporate-card/core/periods';
import Shapes from 'lucide-react-native/icons/shapes';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import type { RootScreenProps } from '../../navigation/routes';
import { CategoryIcon } from '../../ui/CategoryIcon';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { DetailRow } from '../../ui/DetailRow';
import { Footnote } from '../../ui/Footnote';
import { Group } from '../../ui/Group';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionHeader } from '../../ui/SectionHeader';
import { SkeletonDetailRows, SkeletonRows, SkeletonSectionHeader } from '../../ui/Skeleton';
import { CardLoader } from './CardLoader';

function SpendingRules({ card }: { card: Card }) {
  const { t } = useTranslation(['cards', 'ui']);
  const { formatLimit, formatDate } = useFormatters();
  const { currency, temporaryLimitMinor, maxTransactionMinor, allowedCategories } = card;
  const lastDate = formatDate(addDays(card.renewsOn, -1), 'dayMonthShort');

  return (
    <ScrollContent>
      <ConnectionNotice />
      <Group>
        <DetailRow label={t('rules.monthlyLimit')} value={formatLimit(card.monthlyLimitMinor, currency)} />
        {temporaryLimitMinor !== null && (
          <DetailRow
            label={t('rules.temporaryLimit', { date: lastDate })}
            value={formatLimit(temporaryLimitMinor, currency)}
          />
        )}
        <DetailRow
          label={t('rules.maximum')}
          value={
            maxTransactionMinor === null ? t('rules.noMaximum') : formatLimit(maxTransactionMinor, currency)
          }
        />
      </Group>
      <SectionHeader title={t('rules.categories')} />
      <Group>
        {allowedCategories?.map((category) => (
          <Row
            key={category}
            title={t(`ui:categories.${category}`)}
            leading={<CategoryIcon category={category} />}
          />
        )) ?? <Row title={t('rules.allCategories')} leading={<IconTile icon={Shapes} tint="green" />} />}
      </Group>
      <Footnote>{t('rules.explanation')}</Footnote>
    </ScrollContent>
  );
}

function SpendingRulesSkeleton() {
  return (
    <>
      <SkeletonDetailRows rowCount={2} />
      <SkeletonSectionHeader />
      <SkeletonRows rowCount={1} hasTrailing={false} hasSubtitle={false} />
    </>
  );
}

export function SpendingRulesScreen({ route }: RootScreenProps<'SpendingRules'>) {
  return (
    <CardLoader cardId={route.params.cardId} skeleton={<SpendingRulesSkeleton />}>
      {(card) => <SpendingRules card={card} />}
    </CardLoader>
  );
}
