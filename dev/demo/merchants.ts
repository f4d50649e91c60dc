export interface DemoMerchant {
  name: string;
  mcc: string;
  /** Inclusive range of the amount, in whole euros. */
  amountRange: [min: number, max: number];
  /** Foreign minor units for 100 euro cents. */
  foreignCurrency?: { code: string; rate: number };
}

const USD = { code: 'USD', rate: 109 };
const GBP = { code: 'GBP', rate: 85 };
const CHF = { code: 'CHF', rate: 94 };

export const TRAVEL_MERCHANTS: DemoMerchant[] = [
  { name: 'Deutsche Bahn', mcc: '4112', amountRange: [29, 159] },
  { name: 'Deutsche Bahn', mcc: '4112', amountRange: [19, 89] },
  { name: 'Taxi Hamburg', mcc: '4121', amountRange: [12, 48] },
  { name: 'Hotel Alsterblick', mcc: '7011', amountRange: [118, 340] },
  { name: 'Hotel am Isartor', mcc: '7011', amountRange: [129, 390] },
  { name: 'Nordwind Air', mcc: '4511', amountRange: [120, 420] },
  { name: 'Trattoria Sole', mcc: '5812', amountRange: [34, 160] },
  { name: 'Café Elbgold', mcc: '5814', amountRange: [4, 19] },
  { name: 'Bäckerei Jansen', mcc: '5462', amountRange: [3, 14] },
  { name: 'Fischerhaus am Hafen', mcc: '5812', amountRange: [42, 190] },
  { name: 'The Lantern London', mcc: '5812', amountRange: [28, 120], foreignCurrency: GBP },
  { name: 'Taxi Zürich', mcc: '4121', amountRange: [24, 70], foreignCurrency: CHF },
  { name: 'Tankstelle Elbbrücken', mcc: '5541', amountRange: [45, 96] },
];

export const SOFTWARE_MERCHANTS: DemoMerchant[] = [
  { name: 'Render Cloud', mcc: '7372', amountRange: [40, 140], foreignCurrency: USD },
  { name: 'Typeface Studio', mcc: '5734', amountRange: [18, 60], foreignCurrency: USD },
  { name: 'Sketchboard', mcc: '5734', amountRange: [12, 45] },
  { name: 'Teamchat Pro', mcc: '7372', amountRange: [24, 96] },
  { name: 'Domainwerk', mcc: '4816', amountRange: [9, 39] },
];

export const ADVERTISING_MERCHANTS: DemoMerchant[] = [
  { name: 'Searchlight Ads', mcc: '7311', amountRange: [250, 900] },
  { name: 'Jobbörse Nord', mcc: '7311', amountRange: [190, 690] },
  { name: 'Druckerei Petersen', mcc: '2741', amountRange: [80, 420] },
];

export const OFFICE_MERCHANTS: DemoMerchant[] = [
  { name: 'Büro Meister', mcc: '5943', amountRange: [9, 140] },
  { name: 'Technikhaus Altona', mcc: '5732', amountRange: [29, 480] },
  { name: 'Frischemarkt Speicherstadt', mcc: '5411', amountRange: [14, 86] },
  { name: 'Paketshop Hafencity', mcc: '4215', amountRange: [5, 32] },
  { name: 'Buchhandlung Lessing', mcc: '5942', amountRange: [18, 75] },
  { name: 'Hanse Mobilfunk', mcc: '4814', amountRange: [25, 89] },
];
