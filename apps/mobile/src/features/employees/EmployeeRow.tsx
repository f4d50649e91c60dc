import type { Employee } from '@corporate-card/core/schemas/employees';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useProfile } from '../../session/use-profile';
import { Amount } from '../../ui/Amount';
import { Avatar } from '../../ui/Avatar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';

function useSubtitle({ status, isInvitationExpired, role, cardCount }: Employee): string {
  const { t } = useTranslation('employees');
  if (isInvitationExpired) return t('statuses.expired');
  if (status !== 'active') return t(`statuses.${status}`);
  const cards = cardCount === 0 ? t('noCards') : t('cardCount', { count: cardCount });
  return role === 'admin' ? `${cards} · ${t('role.admin.label')}` : cards;
}

export function EmployeeRow({ employee, onPress }: { employee: Employee; onPress: () => void }) {
  const { t } = useTranslation('employees');
  const { currency } = useProfile().company;
  const { formatAmount } = useFormatters();
  const isLargeText = useIsLargeText();
  const subtitle = useSubtitle(employee);
  const { displayName, cardCount, spentThisPeriodMinor, missingReceiptCount: count } = employee;
  const hasTotals = cardCount > 0 || spentThisPeriodMinor > 0 || count > 0;
  const spokenParts = [
    displayName,
    subtitle,
    hasTotals && `${t('spentThisMonth')}: ${formatAmount(spentThisPeriodMinor, currency)}`,
    count > 0 && t('missingReceipts', { count }),
  ];

  return (
    <Row
      title={displayName}
      subtitle={subtitle}
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      leading={!isLargeText && <Avatar name={displayName} />}
      hasChevron={false}
      trailing={
        hasTotals && (
          <>
            <Amount amountMinor={spentThisPeriodMinor} currency={currency} />
            {count > 0 && (
              <Text variant="label" color="warning">
                {t(isLargeText ? 'missingReceipts' : 'missingShort', { count })}
              </Text>
            )}
          </>
        )
      }
      onPress={onPress}
    />
  );
}
