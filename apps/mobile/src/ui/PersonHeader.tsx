import { RADII } from '@corporate-card/core/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from './Avatar';
import { FittedText } from './FittedText';
import { SkeletonBlock, SkeletonText } from './Skeleton';
import { Text } from './Text';
import { useIsLargeText } from './theme';

const AVATAR_SIZE = 56;

interface PersonHeaderProps {
  name: string;
  subtitle?: string;
  isCurrentUser?: boolean;
  /** A Badge below the texts. */
  children?: ReactNode;
}

/** Opens a screen that is about one person. */
export function PersonHeader({ name, subtitle, isCurrentUser, children }: PersonHeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      {!isLargeText && <Avatar name={name} size={AVATAR_SIZE} isCurrentUser={isCurrentUser} />}
      <View style={styles.texts}>
        <FittedText role="heading" variant="subtitle">
          {name}
        </FittedText>
        {subtitle ? (
          <Text variant="secondary" color="secondary">
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.badge}>{children}</View> : null}
      </View>
    </View>
  );
}

/** A PersonHeader inside a Skeleton. */
export function SkeletonPersonHeader() {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      {!isLargeText && <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={RADII.pill} />}
      <View style={styles.texts}>
        <SkeletonText variant="subtitle" width="55%" />
        <SkeletonText variant="secondary" width="70%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 14, paddingBottom: 6 },
  texts: { flex: 1, justifyContent: 'center', minHeight: AVATAR_SIZE },
  badge: { alignItems: 'flex-start', marginTop: 6 },
});
