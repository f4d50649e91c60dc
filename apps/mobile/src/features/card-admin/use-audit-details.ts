import type { CardAuditEvent } from '@corporate-card/core/schemas/audit-events';
import type { Card } from '@corporate-card/core/schemas/cards';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useProfile } from '../../session/use-profile';

const VALUE_FIELDS = [
  'monthlyLimitMinor',
  'temporaryLimitMinor',
  'maxTransactionMinor',
  'allowedCategories',
  'label',
] as const;
type ValueField = (typeof VALUE_FIELDS)[number];

/** Returns one line of text for each changed value that the event's title does not already tell. */
export function useAuditDetails(event: CardAuditEvent): string[] {
  const { t } = useTranslation(['cardAdmin', 'cards', 'ui']);
  const { currency } = useProfile().company;
  const { formatLimit } = useFormatters();
  const oldValues: Partial<Card> = event.oldValues;
  const newValues: Partial<Card> = event.newValues;

  function formatValue(field: ValueField, value: Card[ValueField]): string {
    if (value === null) return t(field === 'allowedCategories' ? 'history.allCategories' : 'history.none');
    if (typeof value === 'number') return formatLimit(value, currency);
    return typeof value === 'string'
      ? value
      : value.map((category) => t(`ui:categories.${category}`)).join(', ');
  }

  function describeValue(field: ValueField): string | null {
    const [oldValue, newValue] = [oldValues[field], newValues[field]];
    if (newValue === undefined) return null;
    const change =
      oldValue === undefined
        ? formatValue(field, newValue)
        : `${formatValue(field, oldValue)}\u00A0→\u00A0${formatValue(field, newValue)}`;
    return `${t(`history.fields.${field}`)}: ${change}`;
  }

  const { isAdminLock, terminatedReason, shipment, walletAdded } = newValues;
  const lines = [
    ...VALUE_FIELDS.map(describeValue),
    isAdminLock === true && t('lock.adminOnly'),
    isAdminLock === false && event.action === 'card.locked' && t('history.adminLockLifted'),
    terminatedReason && terminatedReason !== 'admin' && t(`cards:terminated.${terminatedReason}`),
    shipment && t(`history.shipments.${shipment.status}`),
    walletAdded !== undefined && t(walletAdded ? 'history.walletAdded' : 'history.walletRemoved'),
  ];
  return lines.filter((line) => typeof line === 'string');
}
