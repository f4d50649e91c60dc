import type { RegistrationInput } from '@corporate-card/core/schemas/onboarding';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmailField } from '../../ui/form/EmailField';
import { Form } from '../../ui/form/Form';
import { ErrorNotice } from '../../ui/Notice';
import { StandalonePage } from '../../ui/StandalonePage';
import { isPhoneNumberError, PersonFields } from './PersonFields';
import type { useAdminForm } from './registration-forms';

interface AdminStepProps {
  form: ReturnType<typeof useAdminForm>;
  companyName: string;
  isSubmitting: boolean;
  error: Error | null;
  onSubmit: (admin: RegistrationInput['admin']) => void;
  onBack: () => void;
}

export function AdminStep({ form, companyName, isSubmitting, error, onSubmit, onBack }: AdminStepProps) {
  const { t } = useTranslation(['onboarding', 'general']);
  return (
    <StandalonePage
      title={t('admin.title')}
      description={t('admin.description', { companyName })}
      card={{ companyName }}
    >
      <Form onSubmit={form.handleSubmit((admin) => onSubmit(admin))}>
        <FormProvider {...form}>
          <PersonFields submitError={error} />
        </FormProvider>
        <EmailField control={form.control} name="email" />
        {!isPhoneNumberError(error) && <ErrorNotice error={error} />}
        <Button type="submit" size="large" isLoading={isSubmitting}>
          {t('admin.submit')}
        </Button>
        <Button variant="plain" onClick={onBack}>
          {t('general:back')}
        </Button>
      </Form>
    </StandalonePage>
  );
}
