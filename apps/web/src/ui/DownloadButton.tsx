import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { FailureDialog } from './FailureDialog';

// The browser reads the URL after the click handler has returned.
const OBJECT_URL_LIFETIME_MS = 60_000;

function saveFile(content: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

interface DownloadButtonProps {
  label: string;
  fileName: string;
  /** A plain link cannot send the access token, so the file is fetched first. */
  getContent: () => Promise<Blob>;
}

export function DownloadButton({ label, fileName, getContent }: DownloadButtonProps) {
  const { t } = useTranslation();
  const download = useMutation({ mutationFn: async () => saveFile(await getContent(), fileName) });
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon={Download}
        title={fileName}
        aria-label={t('download', { label, fileName })}
        isLoading={download.isPending}
        onClick={() => download.mutate()}
      >
        {label}
      </Button>
      {download.isError && (
        <FailureDialog
          title={t('downloadFailed')}
          error={download.error}
          onRetry={() => download.mutate()}
          onClose={download.reset}
        />
      )}
    </>
  );
}
