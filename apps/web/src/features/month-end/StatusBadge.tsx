import type { AccountingStatus } from '@corporate-card/core/schemas/accounting';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../ui/Badge';

export const STATUS_TONES: Record<AccountingStatus, Tone> = {
  ready: 'positive',
  missing_receipt: 'warning',
  failed: 'danger',
  exporting: 'progress',
  exported: 'neutral',
};

export function StatusBadge({ status }: { status: AccountingStatus }) {
  const { t } = useTranslation('monthEnd');
  return <Badge tone={STATUS_TONES[status]}>{t(`statuses.${status}`)}</Badge>;
}
