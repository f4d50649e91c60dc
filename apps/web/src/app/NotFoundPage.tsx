import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { Compass } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../ui/Button';
import { StandalonePage } from '../ui/StandalonePage';

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <StandalonePage icon={Compass} title={t('notFound.title')} description={t('notFound.description')}>
      <LinkButton to={WEB_PATHS.home} size="large">
        {t('notFound.action')}
      </LinkButton>
    </StandalonePage>
  );
}
