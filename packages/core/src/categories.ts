export const CATEGORIES = [
  'restaurants',
  'groceries',
  'hotels',
  'flights',
  'travel',
  'taxi',
  'vehicle',
  'software',
  'advertising',
  'office',
  'electronics',
  'telecom',
  'shipping',
  'education',
  'services',
  'shopping',
  'entertainment',
  'cash',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

type MccRange = [first: number, last: number];

// The first matching entry wins, so the broad ranges come last.
const MCC_RULES: [Category, (number | MccRange)[]][] = [
  ['restaurants', [5462, [5811, 5814]]],
  ['groceries', [5300, [5411, 5499], 5921]],
  ['hotels', [[3501, 3999], 7011, 7012]],
  ['flights', [[3000, 3350], 4511, 4582]],
  ['taxi', [4121]],
  ['travel', [4011, 4111, 4112, 4131, 4411, 4722, 4723, 4789]],
  ['vehicle', [[3351, 3500], 4784, 5172, [5511, 5599], 5983, [7511, 7549]]],
  ['software', [4816, 5734, [5815, 5818], 7372, 7375, 7379]],
  ['advertising', [7311, 7333]],
  ['office', [2741, 5021, 5044, 5111, 5712, 5943, 7338]],
  ['electronics', [4812, 5045, 5065, 5722, 5732, 5946]],
  ['telecom', [4814, 4815, 4821, 4899]],
  ['shipping', [4214, 4215, 4225, 9402]],
  ['education', [5192, 5942, 5994, [8211, 8299]]],
  ['cash', [4829, [6010, 6012], 6050, 6051, 6540]],
  ['entertainment', [[7800, 7999]]],
  ['shopping', [[5000, 5999]]],
  ['services', [[1520, 2999], 6300, [7200, 7699], [8000, 8999]]],
];

/** Maps a four-digit merchant category code (ISO 18245) to a category. */
export function getCategory(mcc: string): Category {
  const code = Number(mcc);
  const rule = MCC_RULES.find(([, entries]) =>
    entries.some((entry) =>
      typeof entry === 'number' ? entry === code : entry[0] <= code && code <= entry[1],
    ),
  );
  return rule?.[0] ?? 'other';
}
