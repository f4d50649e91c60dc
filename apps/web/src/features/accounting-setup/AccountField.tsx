import type { AccountFormat } from '@corporate-card/core/ledger-accounts';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../ui/form/SelectField';
import { TextField, type ControlledFieldProps } from '../../ui/form/TextField';
import { useXeroAccounts } from './xero-queries';

/** A choice among the accounts of a connected Xero organisation, and otherwise a text field. */
export function AccountField<Values extends FieldValues, Output>({
  format,
  ...props
}: ControlledFieldProps<Values, Output> & { format: AccountFormat }) {
  const { t } = useTranslation('accountingSetup');
  const { data: xeroAccounts } = useXeroAccounts(format.exportTarget === 'xero');
  if (xeroAccounts) {
    const options = xeroAccounts.ledgerAccounts.map(({ code, name }) => ({
      value: code,
      label: `${code} ${name}`,
    }));
    return <SelectField {...props} options={options} />;
  }
  const isDatev = format.exportTarget === 'datev';
  return (
    <TextField
      {...props}
      inputMode={isDatev ? 'numeric' : undefined}
      invalidText={isDatev ? t('mapping.invalidAccount', { count: format.accountLength + 1 }) : undefined}
    />
  );
}
