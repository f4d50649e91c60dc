import type { TintName } from '@corporate-card/core/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';

interface IconTileProps {
  icon: LucideIcon;
  tint: TintName;
  size?: number;
}

/** A decorative icon on a tinted, rounded square. */
export function IconTile({ icon: Glyph, tint, size = 40 }: IconTileProps) {
  const { foreground, background } = useTheme().tints[tint];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.32, backgroundColor: background },
      ]}
    >
      <Glyph size={size / 2} color={foreground} strokeWidth={1.8} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
