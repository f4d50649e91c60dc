import { useLiveAdminTotals } from '../features/admin/use-live-admin-totals';
import { useRoleChangeCleanup } from '../features/admin/use-role-change-cleanup';
import { useLiveCards } from '../features/cards/use-cards';
import { useLiveCashback } from '../features/cashback/use-cashback';
import { useLiveInbox } from '../features/inbox/use-live-inbox';
import { useReceiptImageCleanup } from '../features/receipts/use-receipt-image';
import { useLocaleSync } from '../features/settings/use-locale-sync';
import { useLiveTransactions } from '../features/transactions/use-live-transactions';
import { useUploadRunner } from '../features/upload-queue/use-upload-runner';
import { useLiveConnection } from '../live-events/use-live-connection';
import { useProfileSync } from './use-profile-sync';

/** Runs the hooks that are active for the whole session, whichever screen is open. */
export function SessionEffects() {
  useLiveConnection();
  useProfileSync();
  useLocaleSync();
  useLiveCards();
  useLiveTransactions();
  useLiveCashback();
  useLiveAdminTotals();
  useRoleChangeCleanup();
  useLiveInbox();
  useUploadRunner();
  useReceiptImageCleanup();
  return null;
}
