import type { ApiErrorCode } from '@corporate-card/core/client/api-error';
import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import type { QueuedReceipt } from '../upload-queue/upload-store';
import { useUploadQueue, useUploadStore } from '../upload-queue/use-upload-queue';
import { useFileErrorText } from './use-file-error-text';

const REJECTION_TEXT_KEYS: Partial<Record<ApiErrorCode, 'exported' | 'limit'>> = {
  transaction_exported: 'exported',
  receipt_limit_reached: 'limit',
};

/** Says why a queued receipt failed. Renders nothing while it has not. */
export function FailureNotice({ receipt, number }: { receipt: QueuedReceipt; number: number }) {
  const { t } = useTranslation('receipts');
  const navigation = useNavigation();
  const queue = useUploadQueue();
  const fileErrorText = useFileErrorText(receipt);
  if (!receipt.errorCode) return null;

  const removeAction = { label: t('failure.remove'), onPress: () => void queue.removeItem(receipt) };
  const viewAction = {
    label: t('failure.view'),
    onPress: () => navigation.navigate('ReceiptViewer', { receiptId: receipt.id }),
  };
  return (
    <Notice
      tone="danger"
      title={t('failure.title', { number })}
      message={fileErrorText ?? t('failure.retryHint')}
      action={fileErrorText ? removeAction : viewAction}
    />
  );
}

/** Says why a queued receipt went to the inbox instead of this transaction. */
export function RejectionNotice({ transactionId }: { transactionId: string }) {
  const { t } = useTranslation('receipts');
  const queue = useUploadQueue();
  const errorCode = useUploadStore(({ rejections }) => rejections[transactionId]);
  if (!errorCode) return null;

  return (
    <Notice
      tone="warning"
      icon={Inbox}
      title={t('rejection.title')}
      message={t(`rejection.${REJECTION_TEXT_KEYS[errorCode] ?? 'other'}`)}
      action={{ label: t('rejection.dismiss'), onPress: () => queue.dismissRejection(transactionId) }}
    />
  );
}
