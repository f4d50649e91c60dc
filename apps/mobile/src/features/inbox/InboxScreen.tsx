import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { useQueuedReceipts } from '../upload-queue/use-upload-queue';
import { ForwardingAddressSection } from './ForwardingAddressSection';
import { InboxRow } from './InboxRow';
import { QueuedReceipts } from './QueuedReceipts';
import { RecentMatches } from './RecentMatches';
import { INBOX_KEY, useInboxItems } from './use-inbox';

export function InboxScreen({ navigation }: RootScreenProps<'Inbox'>) {
  const { t } = useTranslation('inbox');
  const queryClient = useQueryClient();
  const query = useInboxItems();
  const queuedReceipts = useQueuedReceipts(null);

  const emptyState = (
    <EmptyState
      illustration="receipt"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('scan'), onPress: () => navigation.navigate('AddReceipt', { transactionId: null }) }}
    />
  );

  return (
    <PagedList
      query={query}
      renderRow={(item) => <InboxRow item={item} />}
      skeletonRow={{ leading: 'thumbnail' }}
      header={
        <>
          {query.data && <ConnectionNotice />}
          <QueuedReceipts receipts={queuedReceipts} />
        </>
      }
      empty={queuedReceipts.length === 0 ? emptyState : null}
      footer={
        query.data && (
          <>
            <RecentMatches />
            <ForwardingAddressSection />
          </>
        )
      }
      onRefresh={() => queryClient.invalidateQueries({ queryKey: INBOX_KEY })}
    />
  );
}
