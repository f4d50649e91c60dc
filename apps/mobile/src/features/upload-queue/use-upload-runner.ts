import { updateComment } from '@corporate-card/core/client/receipts';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { selectConnectionStatus } from '../../connectivity/connectivity-store';
import type { Session } from '../../session/session';
import { useSession } from '../../session/SessionContext';
import { showToast } from '../../ui/toast-store';
import { addReceiptToCache } from '../receipts/receipt-cache';
import { applyTransaction } from '../transactions/transaction-cache';
import { sendQueuedReceipt } from './send-queued-receipt';
import { createUploadQueue } from './upload-queue';
import { startUploadRunner, type UploadProblem, type UploadRunnerOptions } from './upload-runner';
import type { UploadItem } from './upload-store';

async function sendItem(session: Session, item: UploadItem, signal: AbortSignal): Promise<void> {
  const { api, services, queryClient } = session;
  if (item.type === 'receipt') {
    addReceiptToCache(queryClient, await sendQueuedReceipt(api, services.files, item, signal));
  } else {
    applyTransaction(session, await updateComment(api, item.transactionId, item.comment));
  }
}

function runUploads(session: Session, onProblem: UploadRunnerOptions['onProblem']): () => void {
  const { connectivityStore, services } = session;
  const runner = startUploadRunner({
    store: session.getInstance(createUploadQueue).store,
    getConnectionStatus: () => selectConnectionStatus(connectivityStore.getState()),
    sendItem: (item, signal) => sendItem(session, item, signal),
    onSent(item) {
      if (item.type === 'receipt') void services.files.documents.deleteFile(item.path);
    },
    onProblem,
  });

  const unsubscribeFromConnectivity = connectivityStore.subscribe((state, previousState) => {
    if (selectConnectionStatus(state) !== selectConnectionStatus(previousState)) runner.resumeUploads();
  });
  // The system cuts the connections of a suspended app.
  const unsubscribeFromLifecycle = services.appLifecycle.subscribe((state) => {
    if (state === 'active') runner.resumeUploads();
  });
  session.endSignal.addEventListener('abort', runner.stop);

  return () => {
    runner.stop();
    unsubscribeFromConnectivity();
    unsubscribeFromLifecycle();
  };
}

/** Sends the upload queue for as long as the session lasts, and reports its problems on any screen. */
export function useUploadRunner(): void {
  const session = useSession();
  const { t } = useTranslation('uploads');

  const reportProblem = useEffectEvent((item: UploadItem, problem: UploadProblem) => {
    showToast({ tone: 'error', message: t(`${problem}.${item.type}`) });
  });

  useEffect(() => runUploads(session, (item, problem) => reportProblem(item, problem)), [session]);
}
