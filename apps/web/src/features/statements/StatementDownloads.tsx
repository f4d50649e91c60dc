import { downloadStatement } from '@corporate-card/core/client/statements';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { api } from '../../session/session';
import { DownloadButton } from '../../ui/DownloadButton';

const FORMATS = ['pdf', 'csv'] as const;

export function StatementDownloads({ month }: { month: string }) {
  const { t } = useTranslation('statements');
  const locale = useLocale();
  return FORMATS.map((format) => (
    <DownloadButton
      key={format}
      label={format.toUpperCase()}
      fileName={t('fileName', { month, format })}
      getContent={() => downloadStatement(api, month, format, locale)}
    />
  ));
}
