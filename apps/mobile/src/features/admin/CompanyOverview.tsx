import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../ui/Notice';
import { Skeleton } from '../../ui/Skeleton';
import { SECTION_GAP } from '../../ui/theme';
import { CountTile, CountTileSkeleton } from './CountTile';
import { SpendPanel, SpendPanelSkeleton } from './SpendPanel';
import { useAdminOverview } from './use-admin-overview';

function OverviewSkeleton() {
  return (
    <Skeleton>
      <SpendPanelSkeleton />
      <View style={styles.tiles}>
        <CountTileSkeleton />
        <CountTileSkeleton />
      </View>
    </Skeleton>
  );
}

export function CompanyOverview() {
  const { t } = useTranslation(['admin', 'general']);
  const navigation = useNavigation();
  const { data: overview, isError, refetch } = useAdminOverview();

  if (!overview) {
    const action = { label: t('general:retry'), onPress: () => void refetch() };
    return isError ? (
      <Notice tone="warning" message={t('overviewFailed')} action={action} />
    ) : (
      <OverviewSkeleton />
    );
  }

  const { missingReceiptCount, openRequestCount } = overview;
  return (
    <>
      <SpendPanel overview={overview} />
      <View style={styles.tiles}>
        <CountTile
          count={missingReceiptCount}
          label={t('missingReceipts', { count: missingReceiptCount })}
          icon={ReceiptText}
          isWarning={missingReceiptCount > 0}
          onPress={() => navigation.navigate('CompanyMissingReceipts')}
        />
        <CountTile
          count={openRequestCount}
          label={t('requests', { count: openRequestCount })}
          icon={Inbox}
          onPress={() => navigation.navigate('CompanyRequests')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: SECTION_GAP } });
