import { MAX_VAT_LINE_COUNT } from '@corporate-card/core/schemas/accounting';
import { Plus, Trash2 } from 'lucide-react';
import { useRef } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { useInputFormat, type BookingFormControl } from './use-booking-form';
import { calculateRemainder, suggestVatLine } from './vat-lines';
import styles from './VatLineFields.module.css';

interface VatLineFieldsProps {
  control: BookingFormControl;
  totalMinor: number;
  isReadFromReceipt: boolean;
}

export function VatLineFields({ control, totalMinor, isReadFromReceipt }: VatLineFieldsProps) {
  const { t } = useTranslation('monthEnd');
  const { formatAmount } = useFormatters();
  const format = useInputFormat();
  const { fields, append, remove } = useFieldArray({ control, name: 'vatLines' });
  const addButtonRef = useRef<HTMLButtonElement>(null);
  const lines = useWatch({ control, name: 'vatLines' });
  const isFull = fields.length === MAX_VAT_LINE_COUNT;
  const remainderMinor = lines.length > 0 ? calculateRemainder(lines, totalMinor, format) : 0;

  function addLine(): void {
    append(suggestVatLine(lines, totalMinor, format), { focusName: `vatLines.${fields.length}.gross` });
  }

  function removeLine(index: number): void {
    remove(index);
    addButtonRef.current?.focus();
  }

  function getHint(): string {
    if (lines.length === 0) return t('vat.none');
    if (remainderMinor === 0) return t(isReadFromReceipt ? 'vat.fromReceipt' : 'vat.complete');
    return t(remainderMinor > 0 ? 'vat.remaining' : 'vat.exceeded', {
      amount: formatAmount(Math.abs(remainderMinor)),
    });
  }

  return (
    <fieldset className={styles.lines}>
      <legend>{t('vat.title')}</legend>
      {fields.length > 0 && (
        <div aria-hidden className={styles.columnTitles}>
          <small>{t('vat.rateTitle')}</small>
          <small>{t('vat.grossTitle')}</small>
        </div>
      )}
      {fields.map(({ id }, index) => (
        <div key={id} className={styles.line}>
          <TextField
            control={control}
            name={`vatLines.${index}.rate`}
            label={t('vat.rate', { number: index + 1 })}
            isLabelHidden
            inputMode="decimal"
            trailing={<small className={styles.unit}>%</small>}
            invalidText={t('vat.invalidRate')}
          />
          <TextField
            control={control}
            name={`vatLines.${index}.gross`}
            label={t('vat.gross', { number: index + 1 })}
            isLabelHidden
            inputMode="decimal"
            trailing={<small className={styles.unit}>{format.currency}</small>}
            invalidText={t('vat.invalidGross')}
          />
          <Button
            variant="plain"
            icon={Trash2}
            aria-label={t('vat.remove', { number: index + 1 })}
            onClick={() => removeLine(index)}
          />
        </div>
      ))}
      <div className={styles.footer}>
        <small role="status" data-unbalanced={remainderMinor !== 0}>
          {getHint()}
        </small>
        <Button
          ref={addButtonRef}
          variant="secondary"
          size="small"
          icon={Plus}
          isDisabled={isFull}
          onClick={addLine}
        >
          {isFull ? t('vat.full', { count: MAX_VAT_LINE_COUNT }) : t('vat.add')}
        </Button>
      </div>
    </fieldset>
  );
}
