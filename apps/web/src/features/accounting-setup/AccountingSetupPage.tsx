import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Page } from '../../ui/Page';
import { QueryContent } from '../../ui/QueryContent';
import { accountingSettingsQuery } from './queries';
import { SettingsForm } from './SettingsForm';
import { SettingsSkeleton } from './SettingsSkeleton';

export function AccountingSetupPage() {
  const { t } = useTranslation(['accountingSetup', 'general']);
  const query = useQuery(accountingSettingsQuery);
  return (
    <Page title={t('general:navigation.accountingSetup')} description={t('description')}>
      <QueryContent query={query} skeleton={<SettingsSkeleton />}>
        {(settings) => <SettingsForm settings={settings} />}
      </QueryContent>
    </Page>
  );
}
