import type { Booking } from './booking.ts';
import type { BookingFailures, ExportBatch } from './exporter.ts';
import { createReceiptFiles, type ReceiptFile } from './receipt-files.ts';
import { createZipWriter, type ZipWriter } from './zip-writer.ts';

export interface ArchivedBooking {
  booking: Booking;
  receiptFileNames: string[];
}

export interface ArchiveLimits {
  maxDocumentCount: number;
  maxArchiveBytes: number;
  maxFileBytes: number;
}

interface ArchiveOptions extends ArchiveLimits {
  namePrefix: string;
  /** Creates a file that lists the content of one archive. */
  createIndex?: (documents: ArchivedBooking[]) => ReceiptFile;
}

interface OpenArchive {
  zipWriter: ZipWriter;
  documents: ArchivedBooking[];
  sizeBytes: number;
}

/** Stores the receipts of a batch in as many ZIP files as the limits require. */
export async function writeReceiptArchives(
  batch: ExportBatch,
  options: ArchiveOptions,
): Promise<{ archivedBookings: ArchivedBooking[]; failures: BookingFailures }> {
  const archivedBookings: ArchivedBooking[] = [];
  const failures: BookingFailures = new Map();
  const archives: OpenArchive[] = [];

  async function closeLastArchive(): Promise<void> {
    const archive = archives.at(-1);
    if (!archive) return;
    const index = options.createIndex?.(archive.documents);
    if (index) await archive.zipWriter.addFile(index.name, index.bytes);
    await archive.zipWriter.close();
  }

  async function getArchiveWithCapacity(sizeBytes: number): Promise<OpenArchive> {
    const last = archives.at(-1);
    const hasCapacity =
      last &&
      last.documents.length < options.maxDocumentCount &&
      last.sizeBytes + sizeBytes <= options.maxArchiveBytes;
    if (hasCapacity) return last;

    await closeLastArchive();
    const name = `${options.namePrefix}_${batch.name}_${archives.length + 1}.zip`;
    const zipWriter = createZipWriter(batch.createdAt, (content) => batch.saveFile(name, content));
    const archive = { zipWriter, documents: [], sizeBytes: 0 };
    archives.push(archive);
    return archive;
  }

  async function addBooking(booking: Booking, files: ReceiptFile[]): Promise<void> {
    const document = { booking, receiptFileNames: files.map((file) => file.name) };
    archivedBookings.push(document);
    if (files.length === 0) return;

    const sizeBytes = files.reduce((sum, file) => sum + file.bytes.length, 0);
    const archive = await getArchiveWithCapacity(sizeBytes);
    for (const file of files) await archive.zipWriter.addFile(file.name, file.bytes);
    archive.documents.push(document);
    archive.sizeBytes += sizeBytes;
  }

  try {
    for (const [index, booking] of batch.bookings.entries()) {
      const files = await createReceiptFiles(batch, booking, options.maxFileBytes);
      if (files) await addBooking(booking, files);
      else failures.set(booking.id, { code: 'receipt_unreadable', detail: null });
      await batch.reportProgress(index + 1);
    }
    await closeLastArchive();
  } catch (error) {
    await archives.at(-1)?.zipWriter.abort();
    throw error;
  }
  return { archivedBookings, failures };
}
