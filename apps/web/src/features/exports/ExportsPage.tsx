import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { useQuery } from '@tanstack/react-query';
import { FolderDown } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { LinkButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { PagedList } from '../../ui/PagedList';
import { Skeleton, SkeletonRows } from '../../ui/Skeleton';
import { accountingSettingsQuery } from '../accounting-setup/queries';
import { ExportCard } from './ExportCard';
import { useExports } from './queries';

const SKELETON_CARD_COUNT = 3;

export function ExportsPage() {
  const { t } = useTranslation(['exports', 'general']);
  const { formatDate } = useFormatters();
  const { data: settings } = useQuery(accountingSettingsQuery);
  const query = useExports();
  const skeleton = (
    <Skeleton>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <SkeletonRows key={index} rowCount={1} leading="icon" />
      ))}
    </Skeleton>
  );
  const emptyState = (
    <EmptyState
      icon={FolderDown}
      title={t('empty.title')}
      description={t('empty.description')}
      action={<LinkButton to={WEB_PATHS.monthEnd}>{t('empty.action')}</LinkButton>}
    />
  );
  return (
    <Page title={t('general:navigation.exports')} description={t('description')}>
      {settings?.isConfigured && settings.nextExportOn && (
        <Notice>{t('nextExport', { date: formatDate(settings.nextExportOn, 'date') })}</Notice>
      )}
      <PagedList query={query} skeleton={skeleton} emptyState={emptyState}>
        {(exports) => exports.map((item) => <ExportCard key={item.id} accountingExport={item} />)}
      </PagedList>
    </Page>
  );
}
