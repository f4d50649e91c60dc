import { formatAmountInput, parseAmountInput } from '@corporate-card/core/amount-input';
import { isValidAccount } from '@corporate-card/core/ledger-accounts';
import {
  updateCodingSchema,
  type AccountingSettings,
  type AccountingTransaction,
} from '@corporate-card/core/schemas/accounting';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useLocale } from '../../i18n/use-locale';
import { useProfile } from '../../session/profile';
import { formatRateInput, parseRateInput, type InputFormat } from './vat-lines';

export function useInputFormat(): InputFormat {
  return { locale: useLocale(), currency: useProfile().company.currency };
}

/** Converts the typed texts and passes them to the API's own schema. */
function createBookingSchema(settings: AccountingSettings, format: InputFormat) {
  const { account, costCentre, vatLines } = updateCodingSchema.shape;
  const { rateBasisPoints, grossMinor } = vatLines.element.shape;
  const parseGross = (text: string) =>
    parseAmountInput(text, format.locale, format.currency).amountMinor ?? NaN;
  return z.object({
    account: account.unwrap().refine((text) => isValidAccount(text, settings)),
    costCentre: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(costCentre),
    vatLines: z.array(
      z
        .object({
          rate: z
            .string()
            .transform((text) => parseRateInput(text, format) ?? NaN)
            .pipe(rateBasisPoints),
          gross: z.string().transform(parseGross).pipe(grossMinor),
        })
        .transform(({ rate, gross }) => ({ rateBasisPoints: rate, grossMinor: gross })),
    ),
  });
}

export function useBookingForm(item: AccountingTransaction, settings: AccountingSettings) {
  const format = useInputFormat();
  return useForm({
    resolver: zodResolver(createBookingSchema(settings, format)),
    defaultValues: {
      account: item.account,
      costCentre: item.costCentre ?? '',
      vatLines: item.vatLines.map((line) => ({
        rate: formatRateInput(line.rateBasisPoints, format.locale),
        gross: formatAmountInput(line.grossMinor, format.locale),
      })),
    },
  });
}

export type BookingFormControl = ReturnType<typeof useBookingForm>['control'];
