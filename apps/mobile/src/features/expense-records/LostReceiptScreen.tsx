import { createLostReceiptDeclaration } from '@corporate-card/core/client/expense-records';
import { LOST_RECEIPT_REASONS, MAX_RECORD_TEXT_LENGTH } from '@corporate-card/core/expense-records';
import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { FormTextField } from '../../forms/FormTextField';
import { useTextSchemas } from '../../forms/use-text-schemas';
import type { RootScreenProps } from '../../navigation/routes';
import { RadioGroup } from '../../ui/RadioGroup';
import { SectionHeader } from '../../ui/SectionHeader';
import { RecordForm } from './RecordForm';
import { useSaveRecord } from './use-save-record';

export function LostReceiptScreen({ route }: RootScreenProps<'LostReceipt'>) {
  const { transaction } = route.params;
  const { t } = useTranslation('expenseRecords');
  const { createLineSchema } = useTextSchemas();
  const schema = object({
    description: createLineSchema(MAX_RECORD_TEXT_LENGTH),
    payeeAddress: createLineSchema(MAX_RECORD_TEXT_LENGTH),
    reason: string().oneOf(LOST_RECEIPT_REASONS).required(),
  });
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { description: '', payeeAddress: '', reason: 'lost' as const },
  });
  const { field: reason } = useController({ control, name: 'reason' });
  const { mutation, saveRecord } = useSaveRecord({
    createRecord: createLostReceiptDeclaration,
    isFormDirty: formState.isDirty,
    successMessage: t('declaration.saved'),
  });

  return (
    <RecordForm
      transaction={transaction}
      submitLabel={t('declaration.save')}
      mutation={mutation}
      onSubmit={handleSubmit((values) => saveRecord({ ...values, transactionId: transaction.id }))}
    >
      <FormTextField
        control={control}
        name="description"
        label={t('declaration.description')}
        placeholder={t('declaration.descriptionPlaceholder')}
        onNext={() => setFocus('payeeAddress')}
      />
      <FormTextField
        control={control}
        name="payeeAddress"
        label={t('declaration.address')}
        placeholder={t('addressPlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SectionHeader title={t('declaration.reason')} />
      <RadioGroup
        label={t('declaration.reason')}
        options={LOST_RECEIPT_REASONS.map((value) => ({ value, label: t(`declaration.reasons.${value}`) }))}
        value={reason.value}
        onChange={reason.onChange}
      />
    </RecordForm>
  );
}
