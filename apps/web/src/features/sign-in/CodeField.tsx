import { SIGN_IN_CODE_LENGTH } from '@corporate-card/core/limits';
import { useTranslation } from 'react-i18next';
import styles from './CodeField.module.css';

interface CodeFieldProps {
  value: string;
  isReadOnly: boolean;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/** One invisible input over a box for each digit, so that pasting and autofill work. */
export function CodeField({ value, isReadOnly, isInvalid, onChange }: CodeFieldProps) {
  const { t } = useTranslation('signIn');
  return (
    <div className={styles.field}>
      {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
        <span key={index} aria-hidden data-current={index === value.length}>
          {value[index]}
        </span>
      ))}
      <input
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        aria-label={t('code.label')}
        aria-invalid={isInvalid}
        readOnly={isReadOnly}
        value={value}
        onChange={(event) => onChange(extractCode(event.target.value))}
      />
    </div>
  );
}
