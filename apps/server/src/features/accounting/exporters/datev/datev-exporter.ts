import { Readable } from 'node:stream';
import { isValidAccount } from '@corporate-card/core/ledger-accounts';
import { MAX_VAT_LINE_COUNT } from '@corporate-card/core/schemas/accounting';
import type { AccountingExporter } from '../exporter.ts';
import { type ArchiveLimits, writeReceiptArchives } from '../receipt-archives.ts';
import { formatDocumentXml } from './document-xml.ts';
import { formatExtfBatch, MAX_EXTF_ROW_COUNT } from './extf-batch.ts';

// DATEV takes 20 MB a file and advises 100 MB a package. The margins are for PDF and ZIP structures.
const PACKAGE_LIMITS: ArchiveLimits = {
  maxDocumentCount: 4_999,
  maxArchiveBytes: 96_000_000,
  maxFileBytes: 19_000_000,
};

export const datevExporter: AccountingExporter = {
  maxBookingCount: Math.floor(MAX_EXTF_ROW_COUNT / MAX_VAT_LINE_COUNT),
  async exportBatch(batch) {
    const { valid = [], invalid = [] } = Object.groupBy(batch.bookings, ({ account }) =>
      isValidAccount(account, batch.settings) ? 'valid' : 'invalid',
    );
    const { archivedBookings, failures } = await writeReceiptArchives(
      { ...batch, bookings: valid },
      {
        ...PACKAGE_LIMITS,
        namePrefix: 'Belege',
        createIndex: (documents) => ({
          name: 'document.xml',
          bytes: Buffer.from(formatDocumentXml(documents, batch.createdAt, batch.timeZone)),
        }),
      },
    );
    for (const { id, account } of invalid) failures.set(id, { code: 'account_invalid', detail: account });

    const bookings = archivedBookings.map(({ booking }) => booking);
    if (bookings.length > 0) {
      await batch.saveFile(
        `EXTF_Buchungsstapel_${batch.name}.csv`,
        Readable.from(formatExtfBatch(batch, bookings)),
      );
    }
    return failures;
  },
};
