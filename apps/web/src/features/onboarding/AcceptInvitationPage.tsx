import { acceptInvitation, previewInvitation } from '@corporate-card/core/client/invitations';
import { APP_URL } from '@corporate-card/core/deep-links';
import { acceptInvitationSchema, type AcceptInvitationInput } from '@corporate-card/core/schemas/onboarding';
import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { PartyPopper } from 'lucide-react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { publicApi } from '../../session/session';
import { NewPasswordField } from '../../ui/form/PasswordField';
import { StandalonePage } from '../../ui/StandalonePage';
import { EmailLinkGate, type EmailLink } from '../sign-in/EmailLinkGate';
import { PersonForm } from './PersonForm';
import { PhoneAppSteps } from './PhoneAppSteps';

const formSchema = acceptInvitationSchema.omit({ token: true, locale: true });

function InvitationStep({ token, preview }: EmailLink) {
  const { t } = useTranslation('onboarding');
  const locale = useLocale();
  const { email, companyName } = preview;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      firstName: preview.firstName,
      lastName: preview.lastName,
      phoneNumber: '',
      password: '',
    },
  });
  const [firstName, lastName] = useWatch({ control: form.control, name: ['firstName', 'lastName'] });
  const acceptance = useMutation({
    mutationFn: (input: AcceptInvitationInput) => acceptInvitation(publicApi, input),
  });
  const card = { companyName, holderName: `${firstName} ${lastName}` };

  if (acceptance.isSuccess) {
    const isTouchDevice = window.matchMedia('(pointer: coarse)').matches;
    return (
      <StandalonePage
        icon={PartyPopper}
        title={t('invitation.doneTitle', { firstName })}
        description={t('invitation.doneDescription')}
        footer={isTouchDevice && <a href={APP_URL}>{t('invitation.openApp')}</a>}
        card={card}
      >
        <PhoneAppSteps email={email} />
      </StandalonePage>
    );
  }
  return (
    <StandalonePage
      title={t('invitation.title', { companyName })}
      description={t('invitation.description', { email })}
      card={card}
    >
      <FormProvider {...form}>
        <PersonForm
          submitLabel={t('invitation.submit')}
          submission={acceptance}
          onSubmit={form.handleSubmit((values) => acceptance.mutate({ ...values, token, locale }))}
        >
          <NewPasswordField control={form.control} name="password" label={t('password')} email={email} />
        </PersonForm>
      </FormProvider>
    </StandalonePage>
  );
}

export function AcceptInvitationPage() {
  const { t } = useTranslation(['onboarding', 'general']);
  return (
    <EmailLinkGate
      previewLink={previewInvitation}
      Step={InvitationStep}
      recovery={{
        description: t('invitation.invalidLink'),
        label: t('general:signIn'),
        path: WEB_PATHS.signIn,
      }}
    />
  );
}
