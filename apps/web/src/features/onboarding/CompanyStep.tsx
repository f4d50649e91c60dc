import type { RegistrationInput } from '@corporate-card/core/schemas/onboarding';
import { requiresState } from '@corporate-card/core/us-states';
import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useLocale } from '../../i18n/use-locale';
import { Button } from '../../ui/Button';
import { FieldRow, Form } from '../../ui/form/Form';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { StandalonePage } from '../../ui/StandalonePage';
import {
  listCountryOptions,
  listCurrencyOptions,
  listStateOptions,
  listTimeZoneOptions,
} from './company-options';
import type { useCompanyForm } from './registration-forms';

interface CompanyStepProps {
  form: ReturnType<typeof useCompanyForm>;
  onSubmit: (company: RegistrationInput['company']) => void;
}

export function CompanyStep({ form: { control, handleSubmit, setValue }, onSubmit }: CompanyStepProps) {
  const { t } = useTranslation(['onboarding', 'general']);
  const locale = useLocale();
  const [companyName, country] = useWatch({ control, name: ['name', 'address.country'] });
  return (
    <StandalonePage
      title={t('company.title')}
      description={t('company.description')}
      card={{ companyName }}
      footer={
        <>
          {t('company.signInPrompt')} <Link to={WEB_PATHS.signIn}>{t('general:signIn')}</Link>
        </>
      }
    >
      <Form onSubmit={handleSubmit((company) => onSubmit(company))}>
        <TextField
          control={control}
          name="name"
          label={t('company.name')}
          autoComplete="organization"
          autoFocus
        />
        <FieldRow>
          <TextField
            control={control}
            name="address.line1"
            label={t('company.line1')}
            autoComplete="address-line1"
          />
          <TextField
            control={control}
            name="address.line2"
            label={t('company.line2')}
            autoComplete="address-line2"
            isOptional
          />
        </FieldRow>
        <FieldRow>
          <TextField
            control={control}
            name="address.postalCode"
            label={t('company.postalCode')}
            autoComplete="postal-code"
          />
          <TextField
            control={control}
            name="address.city"
            label={t('company.city')}
            autoComplete="address-level2"
          />
        </FieldRow>
        <SelectField
          control={control}
          name="address.country"
          label={t('company.country')}
          options={listCountryOptions(locale)}
          onChange={() => setValue('address.state', undefined)}
        />
        {requiresState(country) && (
          <SelectField
            control={control}
            name="address.state"
            label={t('company.state')}
            options={listStateOptions()}
          />
        )}
        <FieldRow>
          <SelectField
            control={control}
            name="currency"
            label={t('company.currency')}
            hint={t('company.currencyHint')}
            options={listCurrencyOptions(locale)}
          />
          <SelectField
            control={control}
            name="timeZone"
            label={t('company.timeZone')}
            hint={t('company.timeZoneHint')}
            options={listTimeZoneOptions()}
          />
        </FieldRow>
        <Button type="submit" size="large">
          {t('company.submit')}
        </Button>
      </Form>
    </StandalonePage>
  );
}
