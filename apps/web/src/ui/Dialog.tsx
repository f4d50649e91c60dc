import type { UseMutationResult } from '@tanstack/react-query';
import { X } from 'lucide-react';
import { useId, useLayoutEffect, useRef, type ReactNode, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../i18n/use-error-text';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import styles from './Dialog.module.css';

interface DialogProps {
  title: string;
  description?: string;
  isWide?: boolean;
  /** Called for the close button and the Escape key. The dialog is open while it is mounted. */
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, description, isWide, onClose, children }: DialogProps) {
  const { t } = useTranslation();
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);

  // A layout effect closes the dialog before React removes it, so the browser restores the focus.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  function handleCancel(event: SyntheticEvent): void {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      className={styles.dialog}
      data-wide={isWide}
      aria-labelledby={titleId}
      onCancel={handleCancel}
      // Left to the browser, a repeated Escape closes the dialog even if onClose keeps it mounted.
      onKeyDown={(event) => event.key === 'Escape' && handleCancel(event)}
    >
      <hgroup>
        <h2 id={titleId}>{title}</h2>
        {description && <p>{description}</p>}
      </hgroup>
      {children}
      <div className={styles.closeButton}>
        <Button variant="secondary" size="small" icon={X} aria-label={t('close')} onClick={onClose} />
      </div>
    </dialog>
  );
}

export function DialogActions({ children }: { children: ReactNode }) {
  return <div className={styles.actions}>{children}</div>;
}

export function DiscardDialog({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('discard.title')} description={t('discard.description')} onClose={onKeep}>
      <DialogActions>
        <Button variant="secondary" onClick={onKeep}>
          {t('discard.keep')}
        </Button>
        <Button variant="danger" onClick={onDiscard}>
          {t('discard.confirm')}
        </Button>
      </DialogActions>
    </Dialog>
  );
}

interface FailureDialogProps {
  title: string;
  error: Error;
  onRetry: () => void;
  onClose: () => void;
}

/** For a failed action whose button has no room for a notice beside it. */
export function FailureDialog({ title, error, onRetry, onClose }: FailureDialogProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  return (
    <Dialog title={title} description={getErrorText(error)} onClose={onClose}>
      <DialogActions>
        <Button onClick={onRetry}>{t('retry')}</Button>
      </DialogActions>
    </Dialog>
  );
}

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
  return (
    <Dialog title={title} description={description} onClose={onClose}>
      <ErrorNotice error={mutation.error} />
      <DialogActions>
        <Button variant="secondary" onClick={onClose}>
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
