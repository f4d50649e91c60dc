import { CATEGORIES, type Category } from './categories.ts';

export const CHARTS_OF_ACCOUNTS = ['SKR03', 'SKR04'] as const;
export type ChartOfAccounts = (typeof CHARTS_OF_ACCOUNTS)[number];

export const EXPORT_TARGETS = ['datev', 'xero', 'csv'] as const;
export type ExportTarget = (typeof EXPORT_TARGETS)[number];

export const EXPORT_SCHEDULES = ['daily', 'weekly', 'monthly', 'manual'] as const;
export type ExportSchedule = (typeof EXPORT_SCHEDULES)[number];

export const MIN_ACCOUNT_LENGTH = 4;
export const MAX_ACCOUNT_LENGTH = 8;

export interface AccountMapping {
  cardAccount: string;
  cashbackAccount: string;
  categoryAccounts: Record<Category, string>;
}

export interface AccountFormat {
  exportTarget: ExportTarget;
  chartOfAccounts: ChartOfAccounts;
  accountLength: number;
}

// The Xero codes are those of the chart of accounts that a new Xero organisation starts with.
const DEFAULT_ACCOUNTS: Record<Category | 'card' | 'cashback', Record<ChartOfAccounts | 'xero', string>> = {
  card: { SKR03: '1730', SKR04: '3610', xero: '800' },
  cashback: { SKR03: '2700', SKR04: '4830', xero: '260' },
  restaurants: { SKR03: '4650', SKR04: '6640', xero: '420' },
  groceries: { SKR03: '4900', SKR04: '6300', xero: '429' },
  hotels: { SKR03: '4666', SKR04: '6660', xero: '493' },
  flights: { SKR03: '4663', SKR04: '6663', xero: '493' },
  travel: { SKR03: '4663', SKR04: '6663', xero: '493' },
  taxi: { SKR03: '4663', SKR04: '6663', xero: '493' },
  vehicle: { SKR03: '4530', SKR04: '6530', xero: '449' },
  software: { SKR03: '4964', SKR04: '6837', xero: '485' },
  advertising: { SKR03: '4610', SKR04: '6600', xero: '400' },
  office: { SKR03: '4930', SKR04: '6815', xero: '461' },
  electronics: { SKR03: '4900', SKR04: '6300', xero: '429' },
  telecom: { SKR03: '4920', SKR04: '6805', xero: '489' },
  shipping: { SKR03: '4910', SKR04: '6800', xero: '425' },
  education: { SKR03: '4945', SKR04: '6821', xero: '429' },
  services: { SKR03: '4900', SKR04: '6300', xero: '429' },
  shopping: { SKR03: '4900', SKR04: '6300', xero: '429' },
  entertainment: { SKR03: '4900', SKR04: '6300', xero: '420' },
  cash: { SKR03: '1590', SKR04: '1370', xero: '429' },
  other: { SKR03: '4900', SKR04: '6300', xero: '429' },
};

export function getDefaultAccounts(format: AccountFormat): AccountMapping {
  function getAccount(purpose: keyof typeof DEFAULT_ACCOUNTS): string {
    if (format.exportTarget === 'xero') return DEFAULT_ACCOUNTS[purpose].xero;
    // DATEV extends an account number with trailing zeros: 4930 is 49300 at length 5.
    return DEFAULT_ACCOUNTS[purpose][format.chartOfAccounts].padEnd(format.accountLength, '0');
  }
  const categoryAccounts = Object.fromEntries(CATEGORIES.map((category) => [category, getAccount(category)]));
  return {
    cardAccount: getAccount('card'),
    cashbackAccount: getAccount('cashback'),
    categoryAccounts: categoryAccounts as Record<Category, string>,
  };
}

export function getDefaultSchedule(exportTarget: ExportTarget): ExportSchedule {
  return exportTarget === 'xero' ? 'daily' : 'monthly';
}

/** DATEV takes digits: up to accountLength for a general ledger account, one more for a creditor. */
export function isValidAccount(
  account: string,
  { exportTarget, accountLength }: Omit<AccountFormat, 'chartOfAccounts'>,
): boolean {
  if (exportTarget !== 'datev') return true;
  return /^\d+$/.test(account) && Number(account) > 0 && account.length <= accountLength + 1;
}
