import { hasErrorCode } from '@corporate-card/core/client/api-error';
import type { Card } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useErrorText } from '../../i18n/use-error-text';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { showToast } from '../../ui/toast-store';
import { useErrorToast } from '../../ui/use-error-toast';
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
  const showErrorToast = useErrorToast();
  const mutation = useCardAction(restrictCard);

  function closeSheet() {
    if (navigation.isFocused()) navigation.goBack();
  }

  // The user can swipe the sheet away during the request, and must still learn the result.
  async function submitRestriction() {
    try {
      await mutation.mutateAsync();
      closeSheet();
      showToast({ tone: 'success', message: successMessage });
    } catch (error) {
      // The change is stored, and Card detail shows that it is not confirmed yet.
      if (hasErrorCode(error, 'issuer_unavailable')) closeSheet();
      else if (!navigation.isFocused()) showErrorToast(error);
    }
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      isLoading={mutation.isPending}
      errorText={mutation.error && getErrorText(mutation.error)}
      onConfirm={() => void submitRestriction()}
      onCancel={closeSheet}
    />
  );
}
