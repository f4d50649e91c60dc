import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/use-error-text';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { Notice } from '../../ui/Notice';

interface RequestFormScreenProps {
  mutation: { error: unknown; isPending: boolean };
  onSubmit: () => Promise<void>;
  children: ReactNode;
}

export function RequestFormScreen({ mutation, onSubmit, children }: RequestFormScreenProps) {
  const { t } = useTranslation('holderRequests');
  const getErrorText = useErrorText();
  return (
    <FormScreen
      footer={
        <>
          {mutation.error ? <Notice tone="danger" message={getErrorText(mutation.error)} /> : null}
          <Button label={t('send')} isLoading={mutation.isPending} onPress={() => void onSubmit()} />
        </>
      }
    >
      {children}
    </FormScreen>
  );
}
