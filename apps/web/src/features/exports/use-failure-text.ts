import type { ExportFailure } from '@corporate-card/core/schemas/accounting';
import { useTranslation } from 'react-i18next';

/** The `detail` of these failures is Xero's own message, which is not translated. */
const XERO_REJECTION_CODES: ExportFailure['code'][] = ['booking_rejected', 'attachment_rejected'];

export function useFailureText(): (failure: ExportFailure) => string {
  const { t } = useTranslation('exports');
  return ({ code, detail }) => {
    const text = t(`failures.${code}`, { detail: detail ?? '' });
    return detail && XERO_REJECTION_CODES.includes(code) ? `${text} ${t('xeroMessage', { detail })}` : text;
  };
}
