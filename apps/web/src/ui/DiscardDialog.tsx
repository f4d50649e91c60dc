import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog, DialogActions } from './Dialog';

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
