import { useTranslation } from 'react-i18next';
import { useErrorText } from '../i18n/use-error-text';
import { Button } from './Button';
import { Dialog, DialogActions } from './Dialog';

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
