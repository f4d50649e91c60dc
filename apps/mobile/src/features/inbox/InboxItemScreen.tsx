import { deleteReceipt } from '@corporate-card/core/client/receipts';
import type { InboxItem } from '@corporate-card/core/schemas/inbox';
import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { useSession } from '../../session/SessionContext';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { ErrorState } from '../../ui/ErrorState';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionHeader } from '../../ui/SectionHeader';
import { showToast } from '../../ui/toast-store';
import { useErrorToast } from '../../ui/use-error-toast';
import { useConfirmation } from '../../ui/use-prompt';
import { removeReceiptFromCache } from '../receipts/receipt-cache';
import { InboxItemHeader, InboxItemSkeleton } from './InboxItemHeader';
import { InboxItemNotice } from './InboxItemNotice';
import { Suggestion } from './Suggestion';
import { useAttachment } from './use-attachment';
import { useInboxItem } from './use-inbox';

function DeleteRow({ item: { receipt } }: { item: InboxItem }) {
  const { t } = useTranslation(['inbox', 'receipts', 'general']);
  const navigation = useNavigation();
  const { api, queryClient } = useSession();
  const confirm = useConfirmation();
  const deletion = useMutation({
    mutationFn: () => deleteReceipt(api, receipt.id),
    onSuccess() {
      removeReceiptFromCache(queryClient, receipt);
      showToast({ tone: 'success', message: t('receipts:viewer.deleted') });
    },
    onError: useErrorToast(),
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('receipts:viewer.deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('general:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Row
      icon={Trash}
      title={t('delete')}
      isDestructive
      hasChevron={false}
      isLoading={deletion.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}

function ItemActions({ item }: { item: InboxItem }) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { receipt, state } = item;
  const suggestions = state === 'duplicate' ? [] : item.suggestions;
  const attachment = useAttachment(receipt.id);

  function attachTo(transaction: Transaction) {
    if (!attachment.isPending) attachment.mutate(transaction, { onSuccess: () => navigation.goBack() });
  }

  // The live event of the user's own attachment can arrive before its response.
  if (receipt.transactionId && attachment.isIdle) return null;
  return (
    <>
      {suggestions.length > 0 && <SectionHeader title={t('suggestions')} />}
      {suggestions.map((suggestion, index) => (
        <Suggestion
          key={suggestion.transaction.id}
          suggestion={suggestion}
          isBest={index === 0}
          isAttaching={attachment.isPending && attachment.variables.id === suggestion.transaction.id}
          onAttach={() => attachTo(suggestion.transaction)}
        />
      ))}
      <Group>
        <Row
          icon={Search}
          title={t(suggestions.length > 0 ? 'chooseOther' : 'choose')}
          onPress={() => navigation.navigate('ChooseTransaction', { receiptId: receipt.id })}
        />
        <DeleteRow item={item} />
      </Group>
    </>
  );
}

export function InboxItemScreen({ route }: RootScreenProps<'InboxItem'>) {
  const query = useInboxItem(route.params.receiptId);
  const item = query.data;
  if (!item) {
    return (
      <ScrollContent>{query.isError ? <ErrorState query={query} /> : <InboxItemSkeleton />}</ScrollContent>
    );
  }

  return (
    <ScrollContent onRefresh={query.refetch}>
      <ConnectionNotice />
      <InboxItemHeader item={item} />
      <InboxItemNotice item={item} />
      <ItemActions item={item} />
    </ScrollContent>
  );
}
