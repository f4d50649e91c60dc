import { getInitials, getTintName } from '@corporate-card/core/avatar';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';

interface AvatarProps {
  name: string;
  size?: number;
  /** The signed-in user's avatar has the accent colour. Others get a tint derived from the name. */
  isCurrentUser?: boolean;
}

export function Avatar({ name, size = 40, isCurrentUser = false }: AvatarProps) {
  const { colors, tints } = useTheme();
  const tint = isCurrentUser
    ? { foreground: colors.onAccent, background: colors.accent }
    : tints[getTintName(name)];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tint.background },
      ]}
    >
      <Text
        weight={600}
        allowFontScaling={false}
        style={{ color: tint.foreground, fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
