import { hasErrorCode } from '@corporate-card/core/client/api-error';
import type { Card } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useErrorText } from '../../i18n/use-error-text';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { showToast } from '../../ui/toast-store';
import { useCardAction } from './use-card-action';

interface RestrictCardSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  successMessage: string;
  restrictCard: () => Promise<Card>;
  children?: ReactNode;
}

/** Confirms and sends a lock or a termination. */
export function RestrictCardSheet({ successMessage, restrictCard, ...sheetProps }: RestrictCardSheetProps) {
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  const mutation = useCardAction(restrictCard);

  function submitRestriction() {
    mutation.mutate(undefined, {
      onSuccess: () => {
        navigation.goBack();
        showToast({ tone: 'success', message: successMessage });
      },
      // The change is stored, and Card detail shows that it is not confirmed yet.
      onError: (error) => {
        if (hasErrorCode(error, 'issuer_unavailable')) navigation.goBack();
      },
    });
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      isLoading={mutation.isPending}
      errorText={mutation.error && getErrorText(mutation.error)}
      onConfirm={submitRestriction}
      onCancel={() => navigation.goBack()}
    />
  );
}
