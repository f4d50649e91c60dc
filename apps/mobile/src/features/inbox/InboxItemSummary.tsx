import type { InboxItem } from '@corporate-card/core/schemas/inbox';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { useIsLargeText } from '../../ui/theme';
import { useSeparator } from '../../ui/use-separator';
import { ReceiptThumbnail } from './ReceiptThumbnail';
import { useItemTexts } from './use-item-texts';
import { useViewerLink } from './use-viewer-link';

/** The content of InboxItemHeader as one row, for the top of a list. */
export function InboxItemSummary({ item }: { item: InboxItem }) {
  const { title, date, total } = useItemTexts(item);
  const { label, openViewer } = useViewerLink(item);
  const isLargeText = useIsLargeText();
  const separator = useSeparator();

  return (
    <Group>
      <Row
        leading={!isLargeText && <ReceiptThumbnail receiptId={item.receipt.id} width={38} />}
        title={title}
        subtitle={[total, date].filter(Boolean).join(separator)}
        accessibilityLabel={label}
        onPress={openViewer}
      />
    </Group>
  );
}
