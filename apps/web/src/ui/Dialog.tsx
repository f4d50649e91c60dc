import { X } from 'lucide-react';
import { useId, useLayoutEffect, useRef, type ReactNode, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { TextWithAddresses } from './EmailAddress';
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
  const descriptionId = useId();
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
      aria-describedby={description && descriptionId}
      onCancel={handleCancel}
      // Left to the browser, a repeated Escape closes the dialog even if onClose keeps it mounted.
      onKeyDown={(event) => event.key === 'Escape' && handleCancel(event)}
    >
      <hgroup>
        <h2 id={titleId}>{title}</h2>
        {description && (
          <p id={descriptionId}>
            <TextWithAddresses text={description} />
          </p>
        )}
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
