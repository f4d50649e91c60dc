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

/** Fills one ZIP file at a time, and starts the next when a limit would be exceeded. */
function createArchiveSeries(batch: ExportBatch, options: ArchiveOptions) {
  let current: OpenArchive | null = null;
  let archiveCount = 0;

  async function closeArchive(): Promise<void> {
    if (!current) return;
    const index = options.createIndex?.(current.documents);
    if (index) await current.zipWriter.addFile(index.name, index.bytes);
    await current.zipWriter.close();
  }

  function hasCapacity(archive: OpenArchive, sizeBytes: number): boolean {
    return (
      archive.documents.length < options.maxDocumentCount &&
      archive.sizeBytes + sizeBytes <= options.maxArchiveBytes
    );
  }

  async function addDocument(document: ArchivedBooking, files: ReceiptFile[]): Promise<void> {
    const sizeBytes = files.reduce((sum, file) => sum + file.bytes.length, 0);
    if (!current || !hasCapacity(current, sizeBytes)) {
      await closeArchive();
      archiveCount++;
      const name = `${options.namePrefix}_${batch.name}_${archiveCount}.zip`;
      const zipWriter = createZipWriter(batch.createdAt, (content) => batch.saveFile(name, content));
      current = { zipWriter, documents: [], sizeBytes: 0 };
    }
    for (const file of files) await current.zipWriter.addFile(file.name, file.bytes);
    current.documents.push(document);
    current.sizeBytes += sizeBytes;
  }

  return { addDocument, close: closeArchive, abort: async () => current?.zipWriter.abort() };
}

/** Stores the receipts of a batch in as many ZIP files as the limits require. */
export async function writeReceiptArchives(
  batch: ExportBatch,
  options: ArchiveOptions,
): Promise<{ archivedBookings: ArchivedBooking[]; failures: BookingFailures }> {
  const archivedBookings: ArchivedBooking[] = [];
  const failures: BookingFailures = new Map();
  const archives = createArchiveSeries(batch, options);
  try {
    for (const [index, booking] of batch.bookings.entries()) {
      const files = await createReceiptFiles(batch, booking, options.maxFileBytes);
      if (files) {
        const document = { booking, receiptFileNames: files.map((file) => file.name) };
        if (files.length > 0) await archives.addDocument(document, files);
        archivedBookings.push(document);
      } else {
        failures.set(booking.id, { code: 'receipt_unreadable', detail: null });
      }
      await batch.reportProgress(index + 1);
    }
    await archives.close();
  } catch (error) {
    await archives.abort();
    throw error;
  }
  return { archivedBookings, failures };
}
