import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog, DialogActions } from './Dialog';
import { ErrorNotice } from './Notice';

interface ConfirmationDialogProps {
  title: string;
  description: string;
  confirmLabel: string;
  mutation: UseMutationResult<unknown, Error, void>;
  onClose: () => void;
}

/** Asks before it runs a destructive mutation. */
export function ConfirmationDialog({
  title,
  description,
  confirmLabel,
  mutation,
  onClose,
}: ConfirmationDialogProps) {
  const { t } = useTranslation();

  function closeDialog(): void {
    mutation.reset();
    onClose();
  }

  return (
    <Dialog title={title} description={description} onClose={closeDialog}>
      <ErrorNotice error={mutation.error} />
      <DialogActions>
        <Button variant="secondary" onClick={closeDialog}>
          {t('cancel')}
        </Button>
        <Button
          variant="danger"
          isLoading={mutation.isPending}
          onClick={() => mutation.mutate(undefined, { onSuccess: onClose })}
        >
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
