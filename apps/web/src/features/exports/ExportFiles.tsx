import { downloadExportFile } from '@corporate-card/core/client/accounting';
import type { AccountingExport } from '@corporate-card/core/schemas/accounting';
import { useTranslation } from 'react-i18next';
import { api } from '../../session/session';
import { DownloadButton } from '../../ui/DownloadButton';

const FILE_KINDS = ['bookings', 'receipts'] as const;

function getFileKind(fileName: string): (typeof FILE_KINDS)[number] {
  return fileName.endsWith('.zip') ? 'receipts' : 'bookings';
}

/** A download button for each file. Several files of one kind are numbered. */
export function ExportFiles({ files }: Pick<AccountingExport, 'files'>) {
  const { t } = useTranslation('exports');
  return FILE_KINDS.flatMap((kind) => {
    const sameKindFiles = files.filter(({ name }) => getFileKind(name) === kind);
    const label = t(`files.${kind}`);
    return sameKindFiles.map((file, index) => (
      <DownloadButton
        key={file.name}
        label={sameKindFiles.length > 1 ? `${label} ${index + 1}` : label}
        fileName={file.name}
        getContent={() => downloadExportFile(api, file.downloadPath)}
      />
    ));
  });
}
