import { attachInboxItem, detachInboxItem } from '@corporate-card/core/client/inbox';
import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useSession } from '../../session/SessionContext';
import { showToast } from '../../ui/toast-store';
import { useErrorToast } from '../../ui/use-error-toast';
import { INBOX_KEY } from './use-inbox';

/** Returns the values of the texts that name a transaction. */
export function useTransactionTextValues() {
  const { formatAmount } = useFormatters();
  return ({ merchantName, amountMinor, currency }: Transaction) => ({
    merchant: merchantName,
    amount: formatAmount(Math.abs(amountMinor), currency),
  });
}

/** The mutation takes the receipt's id. */
export function useUndoAttachment() {
  const { t } = useTranslation('inbox');
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (receiptId: string) => detachInboxItem(api, receiptId),
    async onSuccess() {
      showToast({ message: t('undone') });
      await queryClient.invalidateQueries({ queryKey: INBOX_KEY });
    },
    onError: useErrorToast(),
  });
}

export function useAttachmentToast(): (receiptId: string, transaction: Transaction) => void {
  const { t } = useTranslation('inbox');
  const getTextValues = useTransactionTextValues();
  const undo = useUndoAttachment();
  return (receiptId, transaction) =>
    showToast({
      tone: 'success',
      message: t('attached', getTextValues(transaction)),
      action: { label: t('undo'), onPress: () => undo.mutate(receiptId) },
    });
}

/** The mutation takes the transaction. */
export function useAttachment(receiptId: string) {
  const { api, queryClient } = useSession();
  const showAttachmentToast = useAttachmentToast();
  return useMutation({
    mutationFn: (transaction: Transaction) => attachInboxItem(api, receiptId, transaction.id),
    onSuccess(_item, transaction) {
      showAttachmentToast(receiptId, transaction);
      void queryClient.invalidateQueries({ queryKey: INBOX_KEY });
    },
    onError: useErrorToast(),
  });
}
