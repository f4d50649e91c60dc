import { LifeBuoy } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { StandalonePage } from '../ui/StandalonePage';

/** Replaces a page that threw while rendering. */
export function RecoveryPage() {
  const { t } = useTranslation();
  return (
    <StandalonePage icon={LifeBuoy} title={t('recovery.title')} description={t('recovery.description')}>
      <Button size="large" onClick={() => window.location.reload()}>
        {t('recovery.action')}
      </Button>
    </StandalonePage>
  );
}
