import { useMutation } from '@tanstack/react-query';
import { LogOut } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonAppearance } from '../ui/Button';
import { FailureDialog } from '../ui/FailureDialog';
import { signOut } from './session';

export function SignOutButton(appearance: ButtonAppearance) {
  const { t } = useTranslation();
  const mutation = useMutation({ mutationFn: signOut });
  return (
    <>
      <Button {...appearance} icon={LogOut} isLoading={mutation.isPending} onClick={() => mutation.mutate()}>
        {t('signOut')}
      </Button>
      {mutation.isError && (
        <FailureDialog
          title={t('signOutFailed')}
          error={mutation.error}
          onRetry={() => mutation.mutate()}
          onClose={mutation.reset}
        />
      )}
    </>
  );
}
