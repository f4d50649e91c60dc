import type { Statement } from '@corporate-card/core/schemas/statements';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { DetailList } from '../../ui/DetailList';
import { Dialog, DialogActions } from '../../ui/Dialog';
import styles from './StatementDialog.module.css';
import { StatementDownloads } from './StatementDownloads';
import { useStatementTexts } from './use-statement-texts';

export function StatementDialog({ statement, onClose }: { statement: Statement; onClose: () => void }) {
  const { t } = useTranslation('statements');
  const { formatAmount } = useFormatters();
  const { title, dueText, breakdown } = useStatementTexts(statement);
  return (
    <Dialog title={title} description={dueText} onClose={onClose}>
      <div className={styles.breakdown}>
        <DetailList details={[...breakdown, [t('amountDue'), formatAmount(statement.amountDueMinor)]]} />
      </div>
      <DialogActions>
        <StatementDownloads month={statement.month} />
      </DialogActions>
    </Dialog>
  );
}
