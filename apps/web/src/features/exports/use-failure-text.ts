import type { ExportFailure } from '@corporate-card/core/schemas/accounting';
import { useTranslation } from 'react-i18next';

export function useFailureText(): (failure: ExportFailure) => string {
  const { t } = useTranslation('exports');
  return ({ code, detail }) => t(`failures.${code}`, { detail: detail ?? '' });
}
