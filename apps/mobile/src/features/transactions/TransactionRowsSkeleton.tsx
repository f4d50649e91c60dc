import { SkeletonRows } from '../../ui/Skeleton';
import { useIsLargeText } from '../../ui/theme';
import { useHasCategoryIcon } from './TransactionRow';

interface TransactionRowsSkeletonProps {
  rowCount: number;
  hasCameraButtons?: boolean;
}

/** TransactionRows inside a Skeleton. With large text, a row's status takes a line of its own. */
export function TransactionRowsSkeleton({
  rowCount,
  hasCameraButtons = false,
}: TransactionRowsSkeletonProps) {
  const isLargeText = useIsLargeText();
  const leading = useHasCategoryIcon(hasCameraButtons) ? 'category' : 'none';
  return <SkeletonRows rowCount={rowCount} leading={leading} hasDetail={isLargeText} />;
}
