import type { RegistrationInput } from '@corporate-card/core/schemas/onboarding';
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
import { AddressFields } from './AddressFields';
import { listCurrencyOptions, listTimeZoneOptions } from './company-options';
import type { CompanyForm } from './registration-forms';

interface CompanyStepProps {
  form: CompanyForm;
  onSubmit: (company: RegistrationInput['company']) => void;
}

export function CompanyStep({ form, onSubmit }: CompanyStepProps) {
  const { t } = useTranslation(['onboarding', 'general']);
  const locale = useLocale();
  const { control, handleSubmit } = form;
  const companyName = useWatch({ control, name: 'name' });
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
        <AddressFields form={form} />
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
