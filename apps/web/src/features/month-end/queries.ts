import {
  createExport,
  getAccountingMonth,
  listAccountingTransactions,
  updateCoding,
} from '@corporate-card/core/client/accounting';
import { getMonthOfDate } from '@corporate-card/core/periods';
import type {
  AccountingSettings,
  AccountingStatus,
  AccountingTransaction,
  CreateExportInput,
  UpdateCodingInput,
} from '@corporate-card/core/schemas/accounting';
import { useMutation, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '../../app/use-paged-query';
import { api } from '../../session/session';
import { ACCOUNTING_QUERY_KEY, refetchAccounting } from '../accounting-setup/queries';

export function useAccountingMonth(month: string) {
  return useQuery({
    queryKey: [ACCOUNTING_QUERY_KEY, 'month', month],
    queryFn: () => getAccountingMonth(api, month),
  });
}

export function useAccountingTransactions(month: string, status: AccountingStatus | undefined) {
  return usePagedQuery([ACCOUNTING_QUERY_KEY, 'transactions', month, status], (cursor) =>
    listAccountingTransactions(api, { month, status, cursor }),
  );
}

export function useCreateExport() {
  return useMutation({
    mutationFn: (input: CreateExportInput) => createExport(api, input),
    onSettled: refetchAccounting,
  });
}

/**
 * Saves the booking, and exports a failed transaction again.
 * `onSaved` also runs if the refetch has removed the item from a filtered list, and the caller with it.
 */
export function useSaveBooking(
  { transaction, status, postedOn }: AccountingTransaction,
  settings: AccountingSettings,
  onSaved: () => void,
) {
  return useMutation({
    async mutationFn(coding: UpdateCodingInput) {
      // With null, the transaction follows later changes of its category's account.
      const isCategoryAccount = coding.account === settings.categoryAccounts[transaction.merchantCategory];
      await updateCoding(api, transaction.id, {
        ...coding,
        account: isCategoryAccount ? null : coding.account,
      });
      if (status === 'failed') {
        await createExport(api, { month: getMonthOfDate(postedOn), itemIds: [transaction.id] });
      }
    },
    async onSuccess() {
      await refetchAccounting();
      onSaved();
    },
    onError: refetchAccounting,
  });
}
