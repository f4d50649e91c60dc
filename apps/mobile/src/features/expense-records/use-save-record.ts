import type { ApiClient } from '@corporate-card/core/client/api-client';
import type { Receipt } from '@corporate-card/core/schemas/receipts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useSession } from '../../session/SessionContext';
import { showToast } from '../../ui/toast-store';
import { addReceiptToCache } from '../receipts/receipt-cache';

interface SaveRecordOptions<Input> {
  createRecord: (api: ApiClient, receiptId: string, input: Input) => Promise<Receipt>;
  isFormDirty: boolean;
  successMessage: string;
}

/** Saves a form's record and closes the form. Each attempt has the same id, so a retry never duplicates. */
export function useSaveRecord<Input>({
  createRecord,
  isFormDirty,
  successMessage,
}: SaveRecordOptions<Input>) {
  const { api, queryClient, services } = useSession();
  const [receiptId] = useState(services.device.createUuid);
  const closeSavedForm = useDiscardConfirmation(isFormDirty);
  const mutation = useMutation({
    mutationFn: (input: Input) => createRecord(api, receiptId, input),
    onSuccess(receipt) {
      addReceiptToCache(queryClient, receipt);
      showToast({ tone: 'success', message: successMessage });
    },
    onError: () => services.haptics.play('error'),
  });
  return { mutation, saveRecord: (input: Input) => mutation.mutate(input, { onSuccess: closeSavedForm }) };
}
