import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../session/SessionContext';
import { EmptyState } from '../../../ui/EmptyState';
import { ScrollContent } from '../../../ui/ScrollContent';
import type { QueuedReceipt } from '../../upload-queue/upload-store';
import { useFileErrorText } from '../use-file-error-text';
import { createQueuedFileQuery } from '../use-receipt-image';
import { PagePlaceholder } from './PagePlaceholder';
import { ZoomableImage } from './ZoomableImage';

/** Shows a receipt that exists only on this phone. */
export function QueuedReceiptPages({ receipt }: { receipt: QueuedReceipt }) {
  const { t } = useTranslation(['receipts', 'uploads']);
  const session = useSession();
  const { PdfView } = session.services;
  const fileQuery = useQuery(createQueuedFileQuery(session, receipt));
  const uri = fileQuery.data;
  const [hasRenderError, setHasRenderError] = useState(false);
  const fileErrorText = useFileErrorText(receipt);

  if (fileErrorText) {
    return (
      <ScrollContent>
        <EmptyState illustration="error" title={t('uploads:states.invalid')} message={fileErrorText} />
      </ScrollContent>
    );
  }
  if (!fileQuery.isSuccess) return <PagePlaceholder query={fileQuery} />;
  if (uri && receipt.mimeType.startsWith('image/'))
    return <ZoomableImage uri={uri} label={t('kinds.upload')} />;
  if (uri && receipt.mimeType === 'application/pdf' && !hasRenderError) {
    return <PdfView uri={uri} onError={() => setHasRenderError(true)} />;
  }
  return (
    <ScrollContent>
      <EmptyState illustration="error" title={t('viewer.noPreview')} message={t('viewer.noPreviewMessage')} />
    </ScrollContent>
  );
}
