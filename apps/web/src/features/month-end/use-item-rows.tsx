import type { AccountingMonth, AccountingTransaction } from '@corporate-card/core/schemas/accounting';
import { Coins } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { CategoryIcon } from '../../ui/CategoryIcon';
import { IconTile } from '../../ui/IconTile';
import { formatRateInput } from './vat-lines';

/** What the table shows of a transaction or of a cashback credit. */
export interface ItemRow extends Pick<AccountingTransaction, 'status' | 'failure' | 'postedOn'> {
  id: string;
  icon: ReactNode;
  title: string;
  labels: string[];
  account?: string;
  codingSummary?: string;
  amountMinor: number;
  onClick?: () => void;
}

export interface ItemRowSources {
  items: AccountingTransaction[];
  credits: AccountingMonth['cashbackCredits'];
  cashbackAccount: string | undefined;
  onOpen: (transactionId: string) => void;
}

/** Newest first. */
export function useItemRows({ items, credits, cashbackAccount, onOpen }: ItemRowSources): ItemRow[] {
  const { t } = useTranslation('monthEnd');
  const locale = useLocale();

  function summarizeCoding({ vatLines, costCentre }: AccountingTransaction): string {
    const rates = vatLines.map((line) => t('rate', { rate: formatRateInput(line.rateBasisPoints, locale) }));
    return [rates.join(' + '), costCentre].filter(Boolean).join(' · ');
  }
  function listLabels({ transaction, hasBusinessMealRecord }: AccountingTransaction): string[] {
    const labels = [transaction.holderName];
    if (transaction.kind === 'refund') labels.push(t('refund'));
    if (transaction.hasLostReceiptDeclaration) labels.push(t('declaration'));
    if (hasBusinessMealRecord) labels.push(t('businessMeal'));
    return labels;
  }

  const creditRows = credits.map((credit) => ({
    ...credit,
    icon: <IconTile icon={Coins} />,
    title: t('cashback.title'),
    labels: [t('cashback.subtitle')],
    account: cashbackAccount,
    amountMinor: -credit.amountMinor,
  }));
  const transactionRows = items.map((item) => ({
    ...item,
    id: item.transaction.id,
    icon: <CategoryIcon category={item.transaction.merchantCategory} />,
    title: item.transaction.merchantName,
    labels: listLabels(item),
    codingSummary: summarizeCoding(item),
    amountMinor: item.transaction.amountMinor,
    onClick: () => onOpen(item.transaction.id),
  }));
  return [...transactionRows, ...creditRows].toSorted((first, second) =>
    second.postedOn.localeCompare(first.postedOn),
  );
}
