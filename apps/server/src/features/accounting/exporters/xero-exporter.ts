import { MINOR_UNITS_PER_WHOLE_UNIT } from '@corporate-card/core/limits';
import type { ExportFailure } from '@corporate-card/core/schemas/accounting';
import type {
  NewBankTransaction,
  XeroAccountingApi,
  XeroTaxRate,
} from '../../../integrations/xero/accounting-api.ts';
import { XeroValidationError } from '../../../integrations/xero/errors.ts';
import { type Booking, describeBooking, getBookingLines } from './booking.ts';
import type { AccountingExporter, BookingFailures, ExportBatch } from './exporter.ts';
import { createReceiptFiles } from './receipt-files.ts';

// A batch with its attachments stays within Xero's 60 calls a minute.
const MAX_BOOKING_COUNT = 40;
const MAX_ATTACHMENT_BYTES = 9_500_000;
const MAX_CONTACT_NAME_LENGTH = 255;
const CASHBACK_CONTACT_NAME = 'Corporate Card';
const BASIS_POINTS_PER_PERCENT = 100;

/** Several tax rates can share a percentage. Only ordinary input tax, or no tax, fits a card purchase. */
function findTaxType(taxRates: XeroTaxRate[], rateBasisPoints: number): string | undefined {
  if (rateBasisPoints === 0) return 'NONE';
  const candidates = taxRates.filter(
    (taxRate) => Math.round(taxRate.EffectiveRate * BASIS_POINTS_PER_PERCENT) === rateBasisPoints,
  );
  const inputTaxRate =
    candidates.find((taxRate) => taxRate.ReportTaxType === 'INPUT') ??
    candidates.find((taxRate) => taxRate.ReportTaxType === undefined);
  return inputTaxRate?.TaxType;
}

function createBankTransaction(
  batch: ExportBatch,
  booking: Booking,
  taxRates: XeroTaxRate[],
): NewBankTransaction {
  const contactName = booking.kind === 'cashback' ? CASHBACK_CONTACT_NAME : booking.title;
  const descriptionLines = [
    describeBooking(booking, batch.locale),
    booking.costCentre,
    booking.payment?.comment,
  ];
  return {
    Type: booking.amountMinor > 0 ? 'SPEND' : 'RECEIVE',
    Reference: booking.id,
    Date: booking.postedOn,
    CurrencyCode: booking.currency,
    BankAccount: { AccountID: batch.settings.xeroBankAccountId ?? '' },
    Contact: { Name: contactName.slice(0, MAX_CONTACT_NAME_LENGTH) },
    // Without NoTax, Xero would claim the account's default tax rate although no receipt states it.
    LineAmountTypes: booking.vatLines.length > 0 ? 'Inclusive' : 'NoTax',
    LineItems: getBookingLines(booking).map(({ amountMinor, rateBasisPoints }) => ({
      Description: descriptionLines.filter(Boolean).join('\n'),
      Quantity: 1,
      UnitAmount: Math.abs(amountMinor) / MINOR_UNITS_PER_WHOLE_UNIT,
      AccountCode: booking.account,
      TaxType: rateBasisPoints === null ? undefined : findTaxType(taxRates, rateBasisPoints),
    })),
  };
}

export function createXeroExporter(xero: XeroAccountingApi): AccountingExporter {
  /** Returns the bank transaction id of each booking that Xero accepted, by booking id. */
  async function createBookings(batch: ExportBatch, bookings: Booking[], failures: BookingFailures) {
    const taxRates = bookings.some(({ vatLines }) => vatLines.length > 0)
      ? await xero.listExpenseTaxRates()
      : [];
    const bankTransactions: NewBankTransaction[] = [];
    for (const booking of bookings) {
      const unmatchedLine = booking.vatLines.find((line) => !findTaxType(taxRates, line.rateBasisPoints));
      if (unmatchedLine) {
        const detail = `${unmatchedLine.rateBasisPoints / BASIS_POINTS_PER_PERCENT}%`;
        failures.set(booking.id, { code: 'tax_rate_missing', detail });
      } else {
        bankTransactions.push(createBankTransaction(batch, booking, taxRates));
      }
    }

    const createdIds = new Map<string, string>();
    if (bankTransactions.length === 0) return createdIds;
    for (const result of await xero.createBankTransactions(bankTransactions, batch.id)) {
      if ('id' in result) createdIds.set(result.reference, result.id);
      else failures.set(result.reference, { code: 'booking_rejected', detail: result.errorMessage });
    }
    return createdIds;
  }

  async function attachReceipts(
    batch: ExportBatch,
    booking: Booking,
    { id, hasAttachments }: { id: string; hasAttachments: boolean },
  ): Promise<ExportFailure | null> {
    const attachedNames = hasAttachments ? await xero.listAttachmentNames(id) : [];
    // Attaching a file by hand is how an admin resolves a receipt that Xero keeps rejecting.
    const hasManualAttachment = attachedNames.some((name) => !name.includes(booking.id));
    if (hasManualAttachment) return null;

    const files = await createReceiptFiles(batch, booking, MAX_ATTACHMENT_BYTES);
    if (!files) return { code: 'attachment_rejected', detail: null };
    try {
      for (const { name, bytes } of files) {
        if (!attachedNames.includes(name)) await xero.uploadAttachment(id, name, bytes);
      }
      return null;
    } catch (error) {
      if (error instanceof XeroValidationError) return { code: 'attachment_rejected', detail: error.message };
      throw error;
    }
  }

  return {
    maxBookingCount: MAX_BOOKING_COUNT,
    async exportBatch(batch) {
      const failures: BookingFailures = new Map();
      // Xero keeps an idempotency key for six minutes only. The lookup covers every later repetition.
      const booked = await xero.findBankTransactions(batch.bookings.map(({ id }) => id));
      const newBookings = batch.bookings.filter(({ id }) => !booked.has(id));
      for (const [bookingId, id] of await createBookings(batch, newBookings, failures)) {
        booked.set(bookingId, { id, hasAttachments: false });
      }

      for (const [index, booking] of batch.bookings.entries()) {
        const bankTransaction = booked.get(booking.id);
        const failure = bankTransaction && (await attachReceipts(batch, booking, bankTransaction));
        if (failure) failures.set(booking.id, failure);
        await batch.reportProgress(index + 1);
      }
      return failures;
    },
  };
}
