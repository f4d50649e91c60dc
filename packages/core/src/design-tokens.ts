import type { Category } from './categories.ts';

// Raw design values shared by the phone app, the web app, emails and PDFs. Lengths are in points.

const LIGHT_COLORS = {
  background: '#F5F5F1',
  surface: '#FFFFFF',
  muted: '#ECEDE7',
  border: '#E4E6E0',
  controlBorder: '#858D87',
  text: '#111714',
  secondary: '#5A635D',
  primary: '#0E3B2E',
  onPrimary: '#FFFFFF',
  accent: '#CDF26E',
  onAccent: '#0E1F18',
  positive: '#13703F',
  positiveBackground: '#E1F3E6',
  warning: '#7D4A00',
  warningBackground: '#FFF0D1',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerBackground: '#FCE9E6',
  scrim: '#0B0F0D80',
  onScrim: '#FFFFFF',
  shadow: '#0B0F0D2E',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    background: '#0B0F0D',
    surface: '#161B18',
    muted: '#222925',
    border: '#262E29',
    controlBorder: '#6F7A73',
    text: '#F1F4F0',
    secondary: '#9FAAA3',
    primary: '#CDF26E',
    onPrimary: '#0E1F18',
    accent: '#CDF26E',
    onAccent: '#0E1F18',
    positive: '#74D99B',
    positiveBackground: '#14301F',
    warning: '#F5C56B',
    warningBackground: '#33270F',
    danger: '#FF9A8F',
    onDanger: '#3A0B07',
    dangerBackground: '#3A1A17',
    scrim: '#000000A6',
    onScrim: '#FFFFFF',
    shadow: '#00000066',
  },
};

export const TINT_NAMES = ['blue', 'violet', 'teal', 'orange', 'olive', 'pink', 'green', 'slate'] as const;
export type TintName = (typeof TINT_NAMES)[number];

/** Colour pairs for category icons and avatars. */
export const TINTS: Record<ColorScheme, Record<TintName, { foreground: string; background: string }>> = {
  light: {
    blue: { foreground: '#1D5FAE', background: '#E2EBF6' },
    violet: { foreground: '#6B3FB5', background: '#EDE6F7' },
    teal: { foreground: '#0B6E6B', background: '#DFEEEC' },
    orange: { foreground: '#A8480F', background: '#F7E9E0' },
    olive: { foreground: '#755F00', background: '#F1EDDB' },
    pink: { foreground: '#A8306B', background: '#F8E5EE' },
    green: { foreground: '#356B1B', background: '#E6F0DD' },
    slate: { foreground: '#4A5763', background: '#E8EBEE' },
  },
  dark: {
    blue: { foreground: '#9CC4F2', background: '#192C43' },
    violet: { foreground: '#C7AEF2', background: '#2E2445' },
    teal: { foreground: '#7FD3CD', background: '#123230' },
    orange: { foreground: '#F2B48C', background: '#402715' },
    olive: { foreground: '#DFCB72', background: '#332D11' },
    pink: { foreground: '#F2A6C9', background: '#3F1E2E' },
    green: { foreground: '#A9D98B', background: '#203218' },
    slate: { foreground: '#B5C1CC', background: '#262D33' },
  },
};

/** Lucide's component names. Each app imports just these icons from its own Lucide package. */
export const CATEGORY_ICON_NAMES = {
  restaurants: 'Utensils',
  groceries: 'ShoppingBasket',
  hotels: 'BedDouble',
  flights: 'Plane',
  travel: 'TrainFront',
  taxi: 'CarTaxiFront',
  vehicle: 'Fuel',
  software: 'AppWindow',
  advertising: 'Megaphone',
  office: 'Package',
  electronics: 'Laptop',
  telecom: 'Smartphone',
  shipping: 'Truck',
  education: 'GraduationCap',
  services: 'BriefcaseBusiness',
  shopping: 'ShoppingBag',
  entertainment: 'Ticket',
  cash: 'Banknote',
  other: 'CircleEllipsis',
} as const satisfies Record<Category, string>;

export const CATEGORY_TINTS: Record<Category, TintName> = {
  restaurants: 'orange',
  groceries: 'green',
  hotels: 'violet',
  flights: 'blue',
  travel: 'blue',
  taxi: 'blue',
  vehicle: 'slate',
  software: 'teal',
  advertising: 'pink',
  office: 'olive',
  electronics: 'teal',
  telecom: 'teal',
  shipping: 'olive',
  education: 'violet',
  services: 'slate',
  shopping: 'pink',
  entertainment: 'pink',
  cash: 'green',
  other: 'slate',
};

/** Card faces are the same in light and dark mode. The gradient runs from top left to bottom right. */
// prettier-ignore
export const CARD_FACES = {
  physical: { gradientStart: '#17573F', gradientEnd: '#0A2A21', text: '#FFFFFF', secondary: '#CFE0D7', pattern: '#CDF26E', overlay: '#FFFFFF26' },
  virtual: { gradientStart: '#E6FAAA', gradientEnd: '#B4E45A', text: '#0E2B20', secondary: '#33502C', pattern: '#0E2B20', overlay: '#0E2B201A' },
  locked: { gradientStart: '#626B66', gradientEnd: '#3D4541', text: '#FFFFFF', secondary: '#E9ECEA', pattern: '#FFFFFF', overlay: '#0B0F0D40' },
  requested: { gradientStart: '#E4EFE7', gradientEnd: '#B9D3C4', text: '#0E2B20', secondary: '#365346', pattern: '#17573F', overlay: '#0E2B201A' },
  terminated: { gradientStart: '#2B2F2D', gradientEnd: '#1A1D1B', text: '#C4CAC6', secondary: '#A3ABA6', pattern: '#6F7A73', overlay: '#FFFFFF1A' },
};
export type CardFaceName = keyof typeof CARD_FACES;
export const CARD_ASPECT_RATIO = 1.586;

export const RADII = { small: 8, icon: 12, field: 14, control: 16, group: 20, sheet: 28, pill: 999 };

export const TYPE_SCALE = {
  amount: { fontSize: 40, lineHeight: 46, fontWeight: 600, letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: 700, letterSpacing: -0.7 },
  subtitle: { fontSize: 22, lineHeight: 28, fontWeight: 600, letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: 600, letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: 400, letterSpacing: -0.1 },
  secondary: { fontSize: 14, lineHeight: 19, fontWeight: 400, letterSpacing: 0 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: 500, letterSpacing: 0 },
} as const;
