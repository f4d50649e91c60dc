import { EXPORT_TARGETS, type ExportTarget } from '@corporate-card/core/ledger-accounts';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useProfile } from '../../session/profile';
import { FieldRow } from '../../ui/form/Form';
import { RadioCards } from '../../ui/form/RadioCards';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { Panel } from '../../ui/Panel';
import type { SetupForm } from './use-setup-form';
import { useXeroConnection } from './xero-queries';
import { XeroFields } from './XeroFields';

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => index + 1);

function DatevFields({ control }: Pick<SetupForm, 'control'>) {
  const { t } = useTranslation('accountingSetup');
  const { formatDate } = useFormatters();
  const monthOptions = MONTH_NUMBERS.map((value) => ({
    value,
    label: formatDate(`2000-${String(value).padStart(2, '0')}`, 'month'),
  }));
  return (
    <FieldRow>
      <TextField
        control={control}
        name="consultantNumber"
        inputMode="numeric"
        label={t('datev.consultantNumber')}
        hint={t('datev.numberHint')}
        invalidText={t('datev.invalidConsultantNumber')}
      />
      <TextField
        control={control}
        name="clientNumber"
        inputMode="numeric"
        label={t('datev.clientNumber')}
        invalidText={t('datev.invalidClientNumber')}
      />
      <SelectField
        control={control}
        name="fiscalYearStartMonth"
        label={t('datev.fiscalYearStart')}
        options={monthOptions}
      />
    </FieldRow>
  );
}

export function TargetPanel({ form }: { form: SetupForm }) {
  const { t } = useTranslation(['accountingSetup', 'exports']);
  const { currency } = useProfile().company;
  const { data: xeroConnection } = useXeroConnection();
  const { control, format } = form;

  const unavailableReasons: Record<ExportTarget, string | null> = {
    datev: currency === 'EUR' ? null : t('target.datevUnavailable'),
    xero: xeroConnection?.status === 'unavailable' ? t('target.xeroUnavailable') : null,
    csv: null,
  };
  const options = EXPORT_TARGETS.map((value) => ({
    value,
    label: t(`exports:targets.${value}`),
    description: unavailableReasons[value] ?? t(`target.${value}`),
    isDisabled: unavailableReasons[value] !== null,
  }));

  return (
    <Panel title={t('target.title')}>
      <RadioCards
        control={control}
        name="exportTarget"
        label={t('target.title')}
        isLabelHidden
        options={options}
        onChange={form.handleTargetChange}
      />
      {format.exportTarget === 'datev' && <DatevFields control={control} />}
      {format.exportTarget === 'xero' && <XeroFields control={control} />}
    </Panel>
  );
}
