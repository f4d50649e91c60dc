import { useTranslation } from 'react-i18next';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { TabScreen } from '../../ui/TabScreen';
import { FilteredTransactionFeed } from './FilteredTransactionFeed';

export function TransactionsScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.transactions')}>
      <FilteredTransactionFeed scope="own" notice={<ConnectionNotice />} />
    </TabScreen>
  );
}
