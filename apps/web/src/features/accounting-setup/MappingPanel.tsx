import { CATEGORIES, type Category } from '@corporate-card/core/categories';
import {
  CHARTS_OF_ACCOUNTS,
  MAX_ACCOUNT_LENGTH,
  MIN_ACCOUNT_LENGTH,
} from '@corporate-card/core/ledger-accounts';
import { Coins, CreditCard } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../ui/CategoryIcon';
import { SelectField } from '../../ui/form/SelectField';
import { IconTile } from '../../ui/IconTile';
import { Panel } from '../../ui/Panel';
import { AccountField } from './AccountField';
import styles from './MappingPanel.module.css';
import type { SetupForm } from './use-setup-form';

const ACCOUNT_LENGTHS = Array.from(
  { length: MAX_ACCOUNT_LENGTH - MIN_ACCOUNT_LENGTH + 1 },
  (_, index) => MIN_ACCOUNT_LENGTH + index,
);

type AccountFieldName = 'cardAccount' | 'cashbackAccount' | `categoryAccounts.${Category}`;

export function MappingPanel({ form: { control, format, handleChartChange } }: { form: SetupForm }) {
  const { t } = useTranslation(['accountingSetup', 'categories']);
  const isXero = format.exportTarget === 'xero';

  function renderRow(name: AccountFieldName, label: string, icon: ReactNode) {
    return (
      <li key={name}>
        {icon}
        <span aria-hidden>{label}</span>
        <AccountField control={control} name={name} label={label} isLabelHidden format={format} />
      </li>
    );
  }

  return (
    <Panel title={t('mapping.title')} description={t('mapping.description')}>
      {!isXero && (
        <div className={styles.format}>
          <SelectField
            control={control}
            name="chartOfAccounts"
            label={t('mapping.chart')}
            hint={t('mapping.chartHint')}
            options={CHARTS_OF_ACCOUNTS.map((value) => ({ value, label: value }))}
            onChange={handleChartChange}
          />
          <SelectField
            control={control}
            name="accountLength"
            label={t('mapping.accountLength')}
            hint={t('mapping.accountLengthHint')}
            options={ACCOUNT_LENGTHS.map((value) => ({
              value,
              label: t('mapping.digits', { count: value }),
            }))}
            onChange={handleChartChange}
          />
        </div>
      )}
      <ul className={styles.accounts} data-has-account-names={isXero}>
        {!isXero && renderRow('cardAccount', t('mapping.cardAccount'), <IconTile icon={CreditCard} />)}
        {renderRow('cashbackAccount', t('mapping.cashbackAccount'), <IconTile icon={Coins} />)}
        {CATEGORIES.map((category) =>
          renderRow(
            `categoryAccounts.${category}`,
            t(`categories:${category}`),
            <CategoryIcon category={category} />,
          ),
        )}
      </ul>
    </Panel>
  );
}
