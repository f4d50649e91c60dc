import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './Field.module.css';

export interface FieldLabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
  isLabelHidden?: boolean;
}

interface ControlAttributes {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface FieldProps extends FieldLabelProps {
  errorText?: string;
  /** An icon or a button at the end of the control. */
  trailing?: ReactNode;
  children: (attributes: ControlAttributes) => ReactNode;
}

/** The label, the hint and the error text around a control. */
export function Field({ label, hint, isOptional, isLabelHidden, errorText, trailing, children }: FieldProps) {
  const { t } = useTranslation();
  const id = useId();
  const messageId = `${id}-message`;
  return (
    <div className={styles.field}>
      <div className={isLabelHidden ? 'visually-hidden' : styles.label}>
        <label htmlFor={id}>{label}</label>
        {isOptional && <small>{t('field.optional')}</small>}
      </div>
      <div className={styles.control}>
        {children({
          id,
          'aria-invalid': Boolean(errorText),
          'aria-describedby': (errorText ?? hint) && messageId,
        })}
        {trailing && <span className={styles.trailing}>{trailing}</span>}
      </div>
      {errorText ? (
        <p id={messageId} role="alert" className={styles.error}>
          {errorText}
        </p>
      ) : (
        hint && <small id={messageId}>{hint}</small>
      )}
    </div>
  );
}
