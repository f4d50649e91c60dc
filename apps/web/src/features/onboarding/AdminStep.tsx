import type { RegistrationInput } from '@corporate-card/core/schemas/onboarding';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmailField } from '../../ui/form/EmailField';
import type { Submission } from '../../ui/form/SubmitButton';
import { StandalonePage } from '../../ui/StandalonePage';
import { PersonForm } from './PersonForm';
import type { AdminForm } from './registration-forms';

interface AdminStepProps {
  form: AdminForm;
  companyName: string;
  submission: Submission;
  onSubmit: (admin: RegistrationInput['admin']) => void;
  onBack: () => void;
}

export function AdminStep({ form, companyName, submission, onSubmit, onBack }: AdminStepProps) {
  const { t } = useTranslation(['onboarding', 'general']);
  return (
    <StandalonePage
      title={t('admin.title')}
      description={t('admin.description', { companyName })}
      card={{ companyName }}
    >
      <FormProvider {...form}>
        <PersonForm
          submitLabel={t('admin.submit')}
          submission={submission}
          onSubmit={form.handleSubmit((admin) => onSubmit(admin))}
        >
          <EmailField control={form.control} name="email" />
        </PersonForm>
      </FormProvider>
      <Button variant="plain" onClick={onBack}>
        {t('general:back')}
      </Button>
    </StandalonePage>
  );
}
