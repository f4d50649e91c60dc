import { useMutation } from '@tanstack/react-query';
import { LogOut } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonAppearance } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { signOut } from './session';

export function SignOutButton(appearance: ButtonAppearance) {
  const { t } = useTranslation();
  const mutation = useMutation({ mutationFn: signOut });
  return (
    <>
      <Button {...appearance} icon={LogOut} isLoading={mutation.isPending} onClick={() => mutation.mutate()}>
        {t('signOut')}
      </Button>
      <ErrorNotice error={mutation.error} />
    </>
  );
}
