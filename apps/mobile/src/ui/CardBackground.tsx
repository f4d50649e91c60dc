import { CARD_FACES, type CardFaceName } from '@corporate-card/core/design-tokens';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

const WIDTH = 350;
const HEIGHT = 220;
const PATTERN_TRANSFORM = 'translate(318 178) rotate(-50)';

// One path instead of an element per ellipse keeps the native view count low.
const ELLIPSES_PATH = Array.from({ length: 22 }, (_, index) => {
  const radiusX = 48 + index * 13;
  const radiusY = 25 + index * 8.5;
  return `M${-radiusX} 0a${radiusX} ${radiusY} 0 1 0 ${2 * radiusX} 0a${radiusX} ${radiusY} 0 1 0 ${-2 * radiusX} 0`;
}).join('');

/** Fills its parent with a card face's gradient and, optionally, its pattern. */
export function CardBackground({ face, hasPattern = true }: { face: CardFaceName; hasPattern?: boolean }) {
  const id = useId();
  const { gradientStart, gradientEnd, pattern } = CARD_FACES[face];
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={`${id}fill`} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={gradientStart} />
          <Stop offset={1} stopColor={gradientEnd} />
        </LinearGradient>
        <RadialGradient
          id={`${id}stroke`}
          cx={0}
          cy={0}
          r={330}
          gradientTransform="scale(1 0.64)"
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={pattern} stopOpacity={0.5} />
          <Stop offset={0.5} stopColor={pattern} stopOpacity={0.2} />
          <Stop offset={1} stopColor={pattern} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} fill={`url(#${id}fill)`} />
      {hasPattern && (
        <Path
          d={ELLIPSES_PATH}
          transform={PATTERN_TRANSFORM}
          fill="none"
          stroke={`url(#${id}stroke)`}
          strokeWidth={0.8}
        />
      )}
    </Svg>
  );
}
