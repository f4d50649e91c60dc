import type { Colors } from '@corporate-card/core/design-tokens';
import type { Transaction } from '@corporate-card/core/schemas/transactions';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/SessionContext';
import { useReceiptUploadState } from '../upload-queue/use-upload-queue';
import { getStatusKey } from './status-key';

interface RowStatus {
  text: string;
  color: keyof Colors;
  icon?: LucideIcon;
}

/** The one fact that a row shows below its amount. */
export function useRowStatus(transaction: Transaction, hasReceiptButton: boolean): RowStatus {
  const { t } = useTranslation(['transactions', 'uploads']);
  const { userId } = useSession();
  const uploadState = useReceiptUploadState(transaction.id);
  const statusKey = getStatusKey(transaction);
  const text = t(`statuses.${statusKey}`);

  if (statusKey === 'declined') {
    const reason = t(`declines.${transaction.declineReason ?? 'issuer'}.short`);
    return { text: `${text} · ${reason}`, color: 'danger' };
  }
  if (uploadState === 'failed')
    return { text: t('uploads:uploadFailed'), color: 'danger', icon: CircleAlert };
  if (uploadState) return { text: t(`uploads:states.${uploadState}`), color: 'secondary', icon: CloudUpload };
  if (statusKey === 'pending') return { text, color: 'secondary', icon: Clock };
  if (transaction.isReceiptMissing && !hasReceiptButton) {
    const isOwn = transaction.holderId === userId;
    return { text: t(isOwn ? 'row.addReceipt' : 'row.noReceipt'), color: 'warning', icon: ReceiptText };
  }
  if (statusKey === 'settled' && transaction.hasLostReceiptDeclaration) {
    return { text: t('row.hasDeclaration'), color: 'secondary', icon: FilePenLine };
  }
  if (statusKey === 'settled' && transaction.receiptCount > 0) {
    return { text: t('row.hasReceipt'), color: 'secondary', icon: Check };
  }
  return { text, color: 'secondary' };
}
