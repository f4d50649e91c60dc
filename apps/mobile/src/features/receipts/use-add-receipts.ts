import { useTranslation } from 'react-i18next';
import { FilePickerError, type FilePickerFailure, type PickedFile } from '../../services/file-picker';
import { useServices } from '../../services/ServicesContext';
import { ReceiptFileError, type ReceiptFileFailure } from '../upload-queue/prepare-receipt-file';
import { useUploadQueue } from '../upload-queue/use-upload-queue';

const MAX_INBOX_SELECTION_COUNT = 20;

export type ReceiptSource = 'camera' | 'library' | 'document';
export type AddReceiptProblem = FilePickerFailure | ReceiptFileFailure | 'unknown';

interface AddReceiptsResult {
  addedCount: number;
  /** The first problem. The other files of a selection are queued regardless. */
  problem: AddReceiptProblem | null;
}

function getProblem(error: unknown): AddReceiptProblem {
  return error instanceof FilePickerError || error instanceof ReceiptFileError ? error.failure : 'unknown';
}

/** Returns a callback that opens a picker and queues its files. For the inbox (null), several can be picked. */
export function useAddReceipts(): (
  transactionId: string | null,
  source: ReceiptSource,
) => Promise<AddReceiptsResult> {
  const { t } = useTranslation(['receipts', 'general']);
  const { filePicker } = useServices();
  const queue = useUploadQueue();

  function pickFiles(source: ReceiptSource, isMultiple: boolean): Promise<PickedFile[]> {
    const labels = { title: t('crop.title'), confirm: t('crop.confirm'), cancel: t('general:cancel') };
    if (source === 'camera') return filePicker.takePhoto({ labels });
    if (source === 'document') return filePicker.pickDocuments({ isMultiple });
    return filePicker.pickPhotos({ labels, maxCount: isMultiple ? MAX_INBOX_SELECTION_COUNT : 1 });
  }

  return async function addReceipts(transactionId, source) {
    const problems: AddReceiptProblem[] = [];
    const files = await pickFiles(source, transactionId === null).catch((error: unknown) => {
      problems.push(getProblem(error));
      return [];
    });
    let addedCount = 0;
    for (const file of files) {
      try {
        await queue.addReceipt(transactionId, file);
        addedCount += 1;
      } catch (error) {
        problems.push(getProblem(error));
      }
    }
    if (source !== 'document' && files.length > 0) await filePicker.deleteTemporaryPhotos();
    return { addedCount, problem: problems[0] ?? null };
  };
}
