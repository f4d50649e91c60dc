import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../session/SessionContext';
import { EmptyState } from '../../../ui/EmptyState';
import type { QueuedReceipt } from '../../upload-queue/upload-store';
import { useFileErrorText } from '../use-file-error-text';
import { createQueuedFileQuery } from '../use-receipt-image';
import { LoadingPage } from './LoadingPage';
import { ZoomableImage } from './ZoomableImage';

/** Shows a receipt that exists only on this phone. */
export function QueuedReceiptPages({ receipt }: { receipt: QueuedReceipt }) {
  const { t } = useTranslation(['receipts', 'uploads']);
  const session = useSession();
  const { PdfView } = session.services;
  const { data: uri, isPending } = useQuery(createQueuedFileQuery(session, receipt));
  const [hasRenderError, setHasRenderError] = useState(false);
  const fileErrorText = useFileErrorText(receipt);

  if (fileErrorText) {
    return <EmptyState illustration="receipt" title={t('uploads:states.invalid')} message={fileErrorText} />;
  }
  if (isPending) return <LoadingPage />;
  if (uri && receipt.mimeType.startsWith('image/'))
    return <ZoomableImage uri={uri} label={t('kinds.upload')} />;
  if (uri && receipt.mimeType === 'application/pdf' && !hasRenderError) {
    return <PdfView uri={uri} onError={() => setHasRenderError(true)} />;
  }
  return (
    <EmptyState illustration="receipt" title={t('viewer.noPreview')} message={t('viewer.noPreviewMessage')} />
  );
}
