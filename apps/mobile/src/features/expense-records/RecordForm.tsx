import { hasErrorCode } from '@corporate-card/core/client/api-error';
import type { Transaction } from '@corporate-card/core/schemas/transactions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../../forms/SubmitFooter';
import { useFormatters } from '../../i18n/use-formatters';
import { CategoryIcon } from '../../ui/CategoryIcon';
import { FormScreen } from '../../ui/FormScreen';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';

interface RecordFormProps {
  transaction: Transaction;
  submitLabel: string;
  mutation: { isPending: boolean; error: Error | null };
  onSubmit: () => Promise<void>;
  children: ReactNode;
}

export function RecordForm({ transaction, submitLabel, mutation, onSubmit, children }: RecordFormProps) {
  const { t } = useTranslation('expenseRecords');
  const { formatAmount, formatInstant } = useFormatters();
  const isLargeText = useIsLargeText();
  const { merchantName, merchantCategory, amountMinor, currency, occurredAt } = transaction;
  const errorText = hasErrorCode(mutation.error, 'conflict') ? t('conflict') : null;

  return (
    <FormScreen
      footer={
        <SubmitFooter label={submitLabel} mutation={mutation} errorText={errorText} onSubmit={onSubmit} />
      }
    >
      <Group>
        <Row
          leading={!isLargeText && <CategoryIcon category={merchantCategory} />}
          title={merchantName}
          subtitle={`${formatAmount(amountMinor, currency)} · ${formatInstant(occurredAt)}`}
        />
      </Group>
      {children}
      <Text variant="secondary" color="secondary">
        {t('confirmation')}
      </Text>
    </FormScreen>
  );
}
