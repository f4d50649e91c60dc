import { requiresState } from '@corporate-card/core/us-states';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { FieldRow } from '../../ui/form/Form';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { listCountryOptions, listStateOptions } from './company-options';
import type { CompanyForm } from './registration-forms';

export function AddressFields({ form: { control, setValue } }: { form: CompanyForm }) {
  const { t } = useTranslation('onboarding');
  const locale = useLocale();
  const country = useWatch({ control, name: 'address.country' });

  function getFieldProps(part: 'line1' | 'line2' | 'postalCode' | 'city' | 'country' | 'state') {
    return { control, name: `address.${part}`, label: t(`company.${part}`) } as const;
  }

  return (
    <>
      <FieldRow>
        <TextField {...getFieldProps('line1')} autoComplete="address-line1" />
        <TextField {...getFieldProps('line2')} autoComplete="address-line2" isOptional />
      </FieldRow>
      <FieldRow>
        <TextField {...getFieldProps('postalCode')} autoComplete="postal-code" />
        <TextField {...getFieldProps('city')} autoComplete="address-level2" />
      </FieldRow>
      <SelectField
        {...getFieldProps('country')}
        options={listCountryOptions(locale)}
        onChange={() => setValue('address.state', undefined)}
      />
      {requiresState(country) && <SelectField {...getFieldProps('state')} options={listStateOptions()} />}
    </>
  );
}
