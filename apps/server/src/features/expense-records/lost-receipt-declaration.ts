import type { LostReceiptDeclarationInput } from '@corporate-card/core/schemas/expense-records';
import type { Receipt } from '@corporate-card/core/schemas/receipts';
import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { defineTexts } from '@corporate-card/core/texts/define-texts';
import type { ServerContext } from '../../context.ts';
import { DomainError } from '../../errors.ts';
import type { PdfBlock } from '../../pdf/render-pdf.ts';
import type { Actor } from '../access/actor.ts';
import { createAmountBlock, listConfirmationBlocks, listPaymentFields } from './record-blocks.ts';
import { storeRecord, type RecordFacts } from './store-record.ts';

const TEXTS = defineTexts({
  en: {
    title: 'Lost receipt declaration (Eigenbeleg)',
    payee: 'Payee',
    address: 'Address',
    date: 'Date of the expense',
    description: 'Purchase and purpose',
    reason: 'Reason for this declaration',
    reasons: {
      lost: 'The original receipt was lost.',
      not_issued: 'No receipt was issued.',
      illegible: 'The original receipt is no longer legible.',
    },
    note: 'This declaration replaces the original receipt. It is not an invoice and gives no right to deduct input VAT.',
  },
  de: {
    title: 'Eigenbeleg',
    payee: 'Zahlungsempfänger',
    address: 'Anschrift',
    date: 'Datum der Ausgabe',
    description: 'Art und Zweck der Ausgabe',
    reason: 'Grund für den Eigenbeleg',
    reasons: {
      lost: 'Der Originalbeleg ist verloren gegangen.',
      not_issued: 'Es wurde kein Beleg ausgestellt.',
      illegible: 'Der Originalbeleg ist nicht mehr lesbar.',
    },
    note: 'Dieser Eigenbeleg ersetzt den Originalbeleg. Er ist keine Rechnung und berechtigt nicht zum Vorsteuerabzug.',
  },
});

function assertReceiptMissing({ id, isReceiptMissing }: Transaction): void {
  if (!isReceiptMissing) throw new DomainError('conflict', `Transaction ${id} is not missing a receipt`);
}

function createContent(input: LostReceiptDeclarationInput, facts: RecordFacts) {
  const texts = TEXTS[facts.locale];
  const blocks: PdfBlock[] = [
    createAmountBlock(facts),
    {
      type: 'fields',
      fields: [
        [texts.payee, facts.transaction.merchantName],
        [texts.address, input.payeeAddress],
        [texts.date, facts.paymentDate],
        [texts.description, input.description],
        [texts.reason, texts.reasons[input.reason]],
        ...listPaymentFields(facts),
      ],
    },
    ...listConfirmationBlocks(facts),
    { type: 'note', text: texts.note },
  ];
  return { title: texts.title, blocks };
}

export function createLostReceiptDeclaration(
  context: ServerContext,
  actor: Actor,
  id: string,
  input: LostReceiptDeclarationInput,
): Promise<Receipt> {
  return storeRecord(context, actor, {
    id,
    kind: 'lost_receipt_declaration',
    input,
    assertApplicable: assertReceiptMissing,
    createContent: (facts) => createContent(input, facts),
  });
}
