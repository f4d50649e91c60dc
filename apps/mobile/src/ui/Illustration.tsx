import { CARD_FACES, type Colors } from '@corporate-card/core/design-tokens';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { CardsIllustration } from './CardsIllustration';
import { useIsHeightLimited, useTheme } from './theme';

const FOREST = CARD_FACES.physical.gradientStart;
const DEEP_FOREST = CARD_FACES.physical.gradientEnd;
const LIME = CARD_FACES.virtual.gradientEnd;
const PALE_LIME = CARD_FACES.virtual.gradientStart;

// Where the height is limited, a smaller drawing keeps the text and the action in view.
const COMPACT_SCALE = 0.65;

const RECEIPT_OUTLINE = 'M70 30a8 8 0 0 1 8-8h64a8 8 0 0 1 8 8v108l-10-7-10 7-10-7-10 7-10-7-10 7-10-7-10 7z';

function drawReceipt(colors: Colors) {
  return (
    <G transform="rotate(-6 110 80)">
      <Path d={RECEIPT_OUTLINE} fill={colors.surface} stroke={colors.controlBorder} strokeWidth={1.5} />
      <Path d="M84 44h28" stroke={colors.primary} strokeWidth={6} />
      <Path d="M84 66h30m12 0h10M84 80h22m20 0h10M84 94h34m8 0h10" stroke={colors.border} strokeWidth={5} />
      <Path d="M84 112h16" stroke={colors.controlBorder} strokeWidth={5} />
    </G>
  );
}

function drawSeal(glyphPath: string) {
  return (
    <G transform="translate(154 114)">
      <Circle r={23} fill={LIME} />
      <Path d={glyphPath} stroke={DEEP_FOREST} strokeWidth={4} />
    </G>
  );
}

function drawCloud(colors: Colors) {
  return (
    <Path
      d="M72 112a25 25 0 0 1-3-50 38 38 0 0 1 73-5 28 28 0 0 1 3 55z"
      fill={colors.surface}
      stroke={colors.controlBorder}
      strokeWidth={1.5}
    />
  );
}

const DRAWINGS = {
  receipt: (colors) => (
    <>
      {drawReceipt(colors)}
      {drawSeal('M-9 0H9M0-9V9')}
    </>
  ),
  done: (colors) => (
    <>
      {drawReceipt(colors)}
      {drawSeal('M-10 1l7 7L10-7')}
    </>
  ),
  search: (colors) => (
    <>
      {drawReceipt(colors)}
      <Circle
        cx={142}
        cy={100}
        r={23}
        fill={LIME}
        fillOpacity={0.75}
        stroke={colors.primary}
        strokeWidth={6}
      />
      <Path d="M160 118l17 17" stroke={colors.primary} strokeWidth={8} />
    </>
  ),
  offline: (colors) => (
    <>
      {drawCloud(colors)}
      {drawSeal('M-7-7L7 7M7-7L-7 7')}
    </>
  ),
  error: (colors) => (
    <>
      {drawCloud(colors)}
      {drawSeal('M0-10V2M0 10v0.1')}
    </>
  ),
  cashback: (colors) => (
    <>
      <Rect
        transform="translate(56 92)"
        width={30}
        height={40}
        rx={8}
        fill={colors.controlBorder}
        fillOpacity={0.35}
      />
      <Rect transform="translate(94 70)" width={30} height={62} rx={8} fill={FOREST} />
      <Rect
        transform="translate(132 78)"
        width={30}
        height={54}
        rx={8}
        fill={colors.controlBorder}
        fillOpacity={0.35}
      />
      <Circle cx={146} cy={46} r={23} fill={LIME} />
      <Path d="M138 55l16-18M139 39v0.1M153 53v0.1" stroke={DEEP_FOREST} strokeWidth={4.5} />
    </>
  ),
  gift: (colors) => (
    <>
      <Rect transform="translate(68 72)" width={84} height={60} rx={10} fill={FOREST} />
      <Rect transform="translate(60 54)" width={100} height={24} rx={8} fill={LIME} />
      <Path d="M110 80v50" stroke={PALE_LIME} strokeWidth={12} strokeLinecap="butt" />
      <Path
        d="M110 52c-6-26-32-26-30-10 1 9 18 10 30 10s29-1 30-10c2-16-24-16-30 10z"
        stroke={colors.primary}
        strokeWidth={5}
      />
    </>
  ),
  people: () => (
    <>
      <Circle cx={88} cy={56} r={18} fill={FOREST} />
      <Path d="M54 116a34 34 0 0 1 68 0z" fill={FOREST} />
      <Circle cx={132} cy={68} r={19} fill={LIME} />
      <Path d="M96 130a36 36 0 0 1 72 0z" fill={LIME} />
    </>
  ),
  mail: () => (
    <>
      <Rect transform="translate(58 44)" width={104} height={74} rx={14} fill={LIME} />
      <Path d="M74 62l36 26 36-26" stroke={DEEP_FOREST} strokeWidth={7} />
    </>
  ),
  lock: (colors) => (
    <>
      <Path d="M88 72V56a22 22 0 0 1 44 0v16" stroke={colors.primary} strokeWidth={9} />
      <Rect transform="translate(70 68)" width={80} height={62} rx={16} fill={LIME} />
      <Path d="M110 92v14" stroke={DEEP_FOREST} strokeWidth={8} />
    </>
  ),
} satisfies Record<string, (colors: Colors) => ReactNode>;

export type IllustrationName = keyof typeof DRAWINGS | 'cards';

export function Illustration({ name }: { name: IllustrationName }) {
  const { colors } = useTheme();
  const scale = useIsHeightLimited() ? COMPACT_SCALE : 1;
  if (name === 'cards') return <CardsIllustration scale={scale} />;
  return (
    <Svg aria-hidden width={220} height={160 * scale} viewBox="0 0 220 160">
      <Circle cx={110} cy={80} r={76} fill={colors.muted} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {DRAWINGS[name](colors)}
      </G>
    </Svg>
  );
}
