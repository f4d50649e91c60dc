import type { AccountingSettings, AccountingTransaction } from '@corporate-card/core/schemas/accounting';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/Button';
import { Dialog, DialogActions } from '../../ui/Dialog';
import { FieldRow, Form } from '../../ui/form/Form';
import { TextField } from '../../ui/form/TextField';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { useShowToast } from '../../ui/toast-context';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { AccountField } from '../accounting-setup/AccountField';
import { useFailureText } from '../exports/use-failure-text';
import styles from './BookingDialog.module.css';
import { useSaveBooking } from './queries';
import { ReceiptViewer } from './ReceiptViewer';
import { StatusBadge } from './StatusBadge';
import { TransactionDetails } from './TransactionDetails';
import { useBookingForm } from './use-booking-form';
import { VatLineFields } from './VatLineFields';

interface BookingDialogProps {
  item: AccountingTransaction;
  settings: AccountingSettings;
  onClose: () => void;
}

export function BookingDialog({ item, settings, onClose }: BookingDialogProps) {
  const { t } = useTranslation(['monthEnd', 'general']);
  const { formatAmount } = useFormatters();
  const getFailureText = useFailureText();
  const { transaction, status, failure } = item;
  const isEditable = transaction.exportedAt === null;
  const { control, handleSubmit, formState } = useBookingForm(item, settings);
  const { requestClose, discardDialog } = useDiscardGuard(formState.isDirty, onClose);
  const showToast = useShowToast();
  const saving = useSaveBooking(item, settings, () => showToast('bookingSaved'));

  function getReadOnlyReason(): string {
    if (status === 'exporting') return t('booking.exporting');
    return t(status === 'failed' ? 'booking.locked' : 'booking.exported');
  }

  return (
    <Dialog title={transaction.merchantName} isWide onClose={requestClose}>
      <Form onSubmit={handleSubmit((coding) => saving.mutate(coding, { onSuccess: onClose }))}>
        <div className={styles.columns}>
          <div className={styles.booking}>
            <p className={styles.amount}>
              <strong>{formatAmount(transaction.amountMinor)}</strong>
              <StatusBadge status={status} />
            </p>
            {failure && <Notice tone="danger">{getFailureText(failure)}</Notice>}
            <TransactionDetails item={item} />
            {isEditable ? (
              <>
                <FieldRow>
                  <AccountField
                    control={control}
                    name="account"
                    label={t('booking.account')}
                    format={settings}
                  />
                  <TextField
                    control={control}
                    name="costCentre"
                    label={t('booking.costCentre')}
                    invalidText={t('booking.invalidCostCentre')}
                    isOptional
                  />
                </FieldRow>
                <VatLineFields
                  control={control}
                  totalMinor={Math.abs(transaction.amountMinor)}
                  isReadFromReceipt={item.vatSource === 'receipt' && !formState.dirtyFields.vatLines}
                />
              </>
            ) : (
              <Notice>{getReadOnlyReason()}</Notice>
            )}
          </div>
          <ReceiptViewer transaction={transaction} />
        </div>
        {isEditable && (
          <div className={styles.footer}>
            <ErrorNotice error={saving.error} />
            <DialogActions>
              <Button variant="secondary" onClick={requestClose}>
                {t('general:cancel')}
              </Button>
              <Button type="submit" isLoading={saving.isPending}>
                {t(status === 'failed' ? 'booking.saveAndRetry' : 'general:save')}
              </Button>
            </DialogActions>
          </div>
        )}
      </Form>
      {discardDialog}
    </Dialog>
  );
}
