import { downloadReceiptImage } from '@corporate-card/core/client/receipts';
import { getTransaction } from '@corporate-card/core/client/transactions';
import { skipToken, useQuery } from '@tanstack/react-query';
import { api } from '../../session/session';

export interface ReceiptPage {
  receiptId: string;
  pageNumber: number;
}

/** The pages of all receipts of a transaction, in sequence. */
export function useReceiptPages(transactionId: string) {
  return useQuery({
    queryKey: ['transaction', transactionId],
    queryFn: () => getTransaction(api, transactionId),
    select: ({ receipts }): ReceiptPage[] =>
      receipts.flatMap(({ id, pageCount }) =>
        Array.from({ length: pageCount }, (_, index) => ({ receiptId: id, pageNumber: index + 1 })),
      ),
  });
}

/** The server renders every file type as JPEG. */
async function downloadPage({ receiptId, pageNumber }: ReceiptPage): Promise<Blob> {
  return new Blob([await downloadReceiptImage(api, receiptId, pageNumber)], { type: 'image/jpeg' });
}

export function useReceiptImage(page: ReceiptPage | undefined) {
  return useQuery({
    queryKey: ['receipt-page', page],
    queryFn: page ? () => downloadPage(page) : skipToken,
    staleTime: Infinity,
  });
}
