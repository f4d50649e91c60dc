import type { Colors } from '@corporate-card/core/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './Text';
import { useTheme } from './theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: keyof Colors;
}

/** A decorative icon. The surrounding control carries the accessible label. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Glyph aria-hidden size={size} color={colors[color]} style={{ flexShrink: 0 }} />;
}

/** An icon in a line of text, which grows with the system's font size. */
export function InlineIcon({ size, ...props }: IconProps & { size: number }) {
  const { fontScale } = useWindowDimensions();
  return <Icon {...props} size={size * Math.min(fontScale, MAX_FONT_SCALE)} />;
}
