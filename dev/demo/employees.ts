import type { Locale } from '@corporate-card/core/locales';
import type { Role } from '@corporate-card/core/schemas/accounts';
import type { CardType } from '@corporate-card/core/schemas/cards';
import {
  ADVERTISING_MERCHANTS,
  OFFICE_MERCHANTS,
  SOFTWARE_MERCHANTS,
  TRAVEL_MERCHANTS,
  type DemoMerchant,
} from './merchants.ts';

export interface DemoCardProfile {
  type: CardType;
  label?: string;
  monthlyLimitMinor: number;
  merchants: DemoMerchant[];
  monthlyPaymentCount: number;
}

export interface DemoEmployeeProfile {
  firstName: string;
  lastName: string;
  role?: Role;
  locale?: Locale;
  cards: DemoCardProfile[];
}

function createTravelCard(monthlyLimitMinor: number, monthlyPaymentCount: number): DemoCardProfile {
  return { type: 'physical', monthlyLimitMinor, merchants: TRAVEL_MERCHANTS, monthlyPaymentCount };
}

function createVirtualCard(
  label: string,
  monthlyLimitMinor: number,
  merchants: DemoMerchant[],
): DemoCardProfile {
  return { type: 'virtual', label, monthlyLimitMinor, merchants, monthlyPaymentCount: 4 };
}

export const DEMO_EMPLOYEES: DemoEmployeeProfile[] = [
  { firstName: 'Mara', lastName: 'Albers', role: 'admin', cards: [createTravelCard(10_000_00, 8)] },
  {
    firstName: 'Lena',
    lastName: 'Brandt',
    cards: [createTravelCard(3_000_00, 13), createVirtualCard('Software', 500_00, SOFTWARE_MERCHANTS)],
  },
  {
    firstName: 'Jonas',
    lastName: 'Keller',
    locale: 'de',
    cards: [
      createTravelCard(5_000_00, 11),
      createVirtualCard('Marketing', 8_000_00, ADVERTISING_MERCHANTS),
      createVirtualCard('Tools', 1_000_00, SOFTWARE_MERCHANTS),
    ],
  },
  { firstName: 'Aylin', lastName: 'Yılmaz', cards: [createTravelCard(5_000_00, 12)] },
  { firstName: 'Sofia', lastName: 'Rossi', cards: [createVirtualCard('Office', 2_000_00, OFFICE_MERCHANTS)] },
  { firstName: 'Felix', lastName: 'Schröder', locale: 'de', cards: [createTravelCard(2_500_00, 6)] },
  {
    firstName: 'Nora',
    lastName: 'Lindqvist',
    cards: [createVirtualCard('Recruiting', 4_000_00, ADVERTISING_MERCHANTS)],
  },
  {
    firstName: 'David',
    lastName: 'Okafor',
    cards: [createVirtualCard('Hosting', 1_500_00, SOFTWARE_MERCHANTS)],
  },
  { firstName: 'Priya', lastName: 'Raman', cards: [createTravelCard(2_000_00, 5)] },
  {
    firstName: 'Emil',
    lastName: 'Hahn',
    locale: 'de',
    cards: [createVirtualCard('Equipment', 2_500_00, OFFICE_MERCHANTS)],
  },
  { firstName: 'Hanna', lastName: 'von Weißenborn', cards: [createTravelCard(1_500_00, 4)] },
  { firstName: 'Paul', lastName: 'Winter', cards: [] },
];

export function getDemoEmail({ firstName }: { firstName: string }): string {
  return `${firstName.toLowerCase()}@nordlicht.example`;
}
