import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { selectConnectionStatus } from '../../connectivity/connectivity-store';
import { useSession } from '../../session/SessionContext';
import { showToast } from '../../ui/toast-store';
import { useAddReceipts } from './use-add-receipts';

/** Returns a callback that opens the camera at once. If that fails, the source sheet opens and says why. */
export function useCaptureReceipt(): (transactionId: string | null) => Promise<{ hasProblem: boolean }> {
  const { t } = useTranslation('receipts');
  const navigation = useNavigation();
  const { connectivityStore } = useSession();
  const addReceipts = useAddReceipts();
  const isCapturing = useRef(false);

  return async function captureReceipt(transactionId) {
    // The native picker keeps one pending request, which a double tap would overwrite.
    if (isCapturing.current) return { hasProblem: false };
    isCapturing.current = true;
    const { addedCount, problem } = await addReceipts(transactionId, 'camera');
    isCapturing.current = false;

    if (problem) {
      navigation.navigate('AddReceipt', { transactionId, problem });
    } else if (addedCount > 0) {
      const isOnline = selectConnectionStatus(connectivityStore.getState()) === 'online';
      showToast({ tone: 'success', message: t(isOnline ? 'added' : 'addedOffline') });
    }
    return { hasProblem: problem !== null };
  };
}
