export const DINNER = { merchantName: 'Trattoria Luna', mcc: '5812', amountMinor: 130_80 };
