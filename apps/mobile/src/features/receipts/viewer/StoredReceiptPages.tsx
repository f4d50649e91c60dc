import type { Receipt } from '@corporate-card/core/schemas/receipts';
import { useQuery } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../../session/SessionContext';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { createStoredImageQuery } from '../use-receipt-image';
import { PagePlaceholder } from './PagePlaceholder';
import { ZoomableImage } from './ZoomableImage';

/** Shows the server's page images, so that HEIC photos and XML e-invoices work like any other receipt. */
export function StoredReceiptPages({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation('receipts');
  const session = useSession();
  const { id, pageCount } = receipt;
  const [pageNumber, setPageNumber] = useState(1);
  const pageQuery = useQuery(createStoredImageQuery(session, id, pageNumber));
  // Preloads the next page.
  useQuery({
    ...createStoredImageQuery(session, id, Math.min(pageNumber + 1, pageCount)),
    enabled: pageQuery.isSuccess,
  });

  const hasSeveralPages = pageCount > 1;
  const pageLabel = t('viewer.page', { number: pageNumber, count: pageCount });
  useAnnouncement(hasSeveralPages ? pageLabel : null);

  function changePage(step: 1 | -1) {
    setPageNumber((current) => Math.min(pageCount, Math.max(1, current + step)));
  }

  function renderPage() {
    if (!pageQuery.data) return <PagePlaceholder query={pageQuery} />;
    return (
      <ZoomableImage
        key={pageNumber}
        uri={pageQuery.data}
        label={hasSeveralPages ? pageLabel : t(`kinds.${receipt.kind}`)}
        onSwipe={hasSeveralPages ? changePage : undefined}
      />
    );
  }

  return (
    <>
      {renderPage()}
      {hasSeveralPages && (
        <View style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label={t('viewer.previousPage')}
            isDisabled={pageNumber === 1}
            onPress={() => changePage(-1)}
          />
          <Text variant="secondary" weight={500} isCentered isTabular style={styles.pageLabel}>
            {pageLabel}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('viewer.nextPage')}
            isDisabled={pageNumber === pageCount}
            onPress={() => changePage(1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12, padding: 12 },
  pageLabel: { flexShrink: 1, minWidth: 112 },
});
