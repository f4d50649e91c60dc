import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { ChevronLeft, ChevronRight, ReceiptText, ZoomIn, ZoomOut } from 'lucide-react';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryContent } from '../../ui/QueryContent';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { useReceiptImage, useReceiptPages, type ReceiptPage } from './receipt-queries';
import styles from './ReceiptViewer.module.css';

function PageSkeleton() {
  return (
    <div className={styles.skeleton}>
      <Skeleton>
        <SkeletonBlock height="320px" />
      </Skeleton>
    </div>
  );
}

function BlobImage({ content, description }: { content: Blob; description: string }) {
  const showContent = useCallback(
    (image: HTMLImageElement) => {
      const url = URL.createObjectURL(content);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [content],
  );
  return <img ref={showContent} alt={description} />;
}

function PageBrowser({ pages }: { pages: ReceiptPage[] }) {
  const { t } = useTranslation('monthEnd');
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const index = Math.min(requestedIndex, pages.length - 1);
  const imageQuery = useReceiptImage(pages[index]);
  const description = t('receipt.page', { number: index + 1, count: pages.length });
  return (
    <>
      <div
        className={styles.page}
        data-zoomed={isZoomed}
        tabIndex={0}
        role="group"
        aria-label={t('receipt.title')}
      >
        <QueryContent query={imageQuery} skeleton={<PageSkeleton />}>
          {(content) => <BlobImage content={content} description={description} />}
        </QueryContent>
      </div>
      <div className={styles.toolbar}>
        {pages.length > 1 && (
          <>
            <Button
              variant="plain"
              size="small"
              icon={ChevronLeft}
              aria-label={t('receipt.previous')}
              isDisabled={index === 0}
              onClick={() => setRequestedIndex(index - 1)}
            />
            <small aria-live="polite">{description}</small>
            <Button
              variant="plain"
              size="small"
              icon={ChevronRight}
              aria-label={t('receipt.next')}
              isDisabled={index === pages.length - 1}
              onClick={() => setRequestedIndex(index + 1)}
            />
          </>
        )}
        <Button
          variant="plain"
          size="small"
          icon={isZoomed ? ZoomOut : ZoomIn}
          isDisabled={imageQuery.data === undefined}
          onClick={() => setIsZoomed(!isZoomed)}
        >
          {t(isZoomed ? 'receipt.zoomOut' : 'receipt.zoomIn')}
        </Button>
      </div>
    </>
  );
}

/** Shows the pages of all receipts of a transaction in sequence. */
export function ReceiptViewer({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation('monthEnd');
  const query = useReceiptPages(transaction.id);

  function getEmptyDescription(): string {
    if (transaction.exportedAt) return t('receipt.exportedWithout');
    return transaction.isReceiptMissing
      ? t('receipt.missing', { name: transaction.holderName })
      : t('receipt.notRequired');
  }

  return (
    <div className={styles.viewer} data-has-receipt={transaction.receiptCount > 0}>
      <QueryContent query={query} skeleton={<PageSkeleton />}>
        {(pages) =>
          pages.length > 0 ? (
            <PageBrowser pages={pages} />
          ) : (
            <EmptyState icon={ReceiptText} title={t('receipt.none')} description={getEmptyDescription()} />
          )
        }
      </QueryContent>
    </div>
  );
}
