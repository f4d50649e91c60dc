import { randomUUID } from 'node:crypto';
import type { NewBankTransaction } from '@corporate-card/server/integrations/xero/accounting-api';

export interface MockBankTransaction extends NewBankTransaction {
  BankTransactionID: string;
  Status: 'AUTHORISED';
  HasAttachments: boolean;
}

const LEDGER_ACCOUNTS = {
  260: 'Other Revenue',
  400: 'Advertising & Marketing',
  420: 'Entertainment',
  425: 'Postage, Freight & Courier',
  429: 'General Expenses',
  449: 'Motor Vehicle Expenses',
  461: 'Printing & Stationery',
  485: 'Subscriptions',
  489: 'Telephone & Internet',
  493: 'Travel - National',
};

export const MOCK_TAX_RATES = [
  {
    TaxType: 'OUTPUT2',
    Name: '19% on Income',
    EffectiveRate: 19,
    ReportTaxType: 'OUTPUT',
    CanApplyToExpenses: false,
  },
  {
    TaxType: 'ECACQUISITIONS',
    Name: 'EC Acquisitions',
    EffectiveRate: 19,
    ReportTaxType: 'ECACQUISITIONS',
    CanApplyToExpenses: true,
  },
  {
    TaxType: 'INPUT2',
    Name: '19% on Expenses',
    EffectiveRate: 19,
    ReportTaxType: 'INPUT',
    CanApplyToExpenses: true,
  },
  {
    TaxType: 'RRINPUT',
    Name: '7% on Expenses',
    EffectiveRate: 7,
    ReportTaxType: 'INPUT',
    CanApplyToExpenses: true,
  },
  { TaxType: 'NONE', Name: 'No VAT', EffectiveRate: 0, ReportTaxType: 'NONE', CanApplyToExpenses: true },
].map((taxRate) => ({ ...taxRate, Status: 'ACTIVE' }));

export type MockOrganisation = ReturnType<typeof createMockOrganisation>;

/** The books of one Xero organisation, in memory. */
export function createMockOrganisation(name: string) {
  const bankAccounts = ['EUR', 'GBP', 'USD'].map((currency) => ({
    AccountID: randomUUID(),
    Name: `Corporate Card ${currency}`,
    Type: 'BANK',
    BankAccountType: 'CREDITCARD',
    CurrencyCode: currency,
    Status: 'ACTIVE',
  }));
  const ledgerAccounts = Object.entries(LEDGER_ACCOUNTS).map(([Code, Name]) => ({
    AccountID: randomUUID(),
    Code,
    Name,
    Type: Code === '260' ? 'REVENUE' : 'EXPENSE',
    Status: 'ACTIVE',
  }));
  const bankTransactions: MockBankTransaction[] = [];

  function listValidationMessages({ BankAccount, LineItems }: NewBankTransaction): string[] {
    const messages = LineItems.filter(({ AccountCode }) => !(AccountCode in LEDGER_ACCOUNTS)).map(
      ({ AccountCode }) => `Account code '${AccountCode}' is not a valid code for this document.`,
    );
    const hasBankAccount = bankAccounts.some(({ AccountID }) => AccountID === BankAccount.AccountID);
    return hasBankAccount ? messages : [...messages, 'The bank account could not be found.'];
  }

  return {
    name,
    tenantId: randomUUID() as string,
    connectionId: randomUUID() as string,
    accounts: [...bankAccounts, ...ledgerAccounts],
    bankTransactions,
    attachments: [] as { bankTransactionId: string; fileName: string; bytes: Buffer }[],

    /** Like Xero, it accepts a Reference that exists already. */
    createBankTransaction(item: NewBankTransaction) {
      const messages = listValidationMessages(item);
      if (messages.length > 0) {
        return {
          ...item,
          StatusAttributeString: 'ERROR',
          ValidationErrors: messages.map((Message) => ({ Message })),
        };
      }
      const created = {
        ...item,
        BankTransactionID: randomUUID(),
        Status: 'AUTHORISED',
        HasAttachments: false,
      } as const;
      bankTransactions.push({ ...created });
      return { ...created, StatusAttributeString: 'OK' };
    },
  };
}
