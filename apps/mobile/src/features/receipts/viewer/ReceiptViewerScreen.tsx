import { deleteReceipt, getReceipt } from '@corporate-card/core/client/receipts';
import { useMutation, useQuery } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useErrorText } from '../../../i18n/use-error-text';
import type { RootScreenProps } from '../../../navigation/routes';
import { useSession } from '../../../session/SessionContext';
import { IconButton } from '../../../ui/IconButton';
import { Notice } from '../../../ui/Notice';
import { SCREEN_MARGIN } from '../../../ui/theme';
import { showToast } from '../../../ui/toast-store';
import { useConfirmation } from '../../../ui/use-prompt';
import type { QueuedReceipt, UploadStoreState } from '../../upload-queue/upload-store';
import { useUploadQueue, useUploadState, useUploadStore } from '../../upload-queue/use-upload-queue';
import { removeReceiptFromCache } from '../receipt-cache';
import { PagePlaceholder } from './PagePlaceholder';
import { QueuedReceiptPages } from './QueuedReceiptPages';
import { StoredReceiptPages } from './StoredReceiptPages';

function findQueuedReceipt({ items }: UploadStoreState, receiptId: string): QueuedReceipt | undefined {
  return items.find((item): item is QueuedReceipt => item.type === 'receipt' && item.id === receiptId);
}

export function ReceiptViewerScreen({ navigation, route }: RootScreenProps<'ReceiptViewer'>) {
  const { receiptId, isReadOnly } = route.params;
  const { t } = useTranslation(['receipts', 'general']);
  const insets = useSafeAreaInsets();
  const { api, queryClient, services } = useSession();
  const queue = useUploadQueue();
  const confirm = useConfirmation();
  const getErrorText = useErrorText();

  const deletion = useMutation({
    async mutationFn() {
      // The upload can finish while the confirmation is open, so the queue is read again.
      const queuedItem = findQueuedReceipt(queue.store.getState(), receiptId);
      if (queuedItem && !route.params.receipt) return queue.removeItem(queuedItem);
      const receipt = route.params.receipt ?? (await getReceipt(api, receiptId));
      await deleteReceipt(api, receiptId);
      removeReceiptFromCache(queryClient, receipt);
    },
    onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
      showToast({ tone: 'success', message: t('viewer.deleted') });
    },
    onError: () => services.haptics.play('error'),
  });

  const queuedReceipt = useUploadStore((state) => findQueuedReceipt(state, receiptId));
  const isUploading = useUploadState(queuedReceipt) === 'uploading';
  const isDeleting = deletion.isPending || deletion.isSuccess;
  const receiptQuery = useQuery({
    queryKey: ['receipt', receiptId],
    queryFn: () => getReceipt(api, receiptId),
    initialData: route.params.receipt,
    enabled: !queuedReceipt && !isDeleting,
    meta: { persist: false },
  });
  const title = t(`kinds.${receiptQuery.data?.kind ?? 'upload'}`);

  const confirmDeletion = useEffectEvent(async () => {
    const isConfirmed = await confirm({
      title: t('viewer.deleteTitle'),
      message: t(queuedReceipt ? 'viewer.deleteQueuedMessage' : 'viewer.deleteMessage'),
      confirmLabel: t('general:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  });

  useLayoutEffect(() => {
    function renderDeleteButton() {
      return (
        <IconButton
          icon={Trash}
          label={t('viewer.delete')}
          color="danger"
          hasBackground={false}
          isLoading={isDeleting || isUploading}
          onPress={() => void confirmDeletion()}
        />
      );
    }
    navigation.setOptions({ title, headerRight: isReadOnly ? undefined : renderDeleteButton });
  }, [navigation, title, isReadOnly, isDeleting, isUploading, t]);

  function renderPages() {
    if (receiptQuery.data) return <StoredReceiptPages receipt={receiptQuery.data} />;
    if (queuedReceipt) return <QueuedReceiptPages receipt={queuedReceipt} />;
    return <PagePlaceholder query={receiptQuery} />;
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {deletion.isError && (
        <View style={styles.notice}>
          <Notice tone="danger" title={t('viewer.deleteFailed')} message={getErrorText(deletion.error)} />
        </View>
      )}
      {renderPages()}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  notice: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
