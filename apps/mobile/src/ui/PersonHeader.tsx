import { RADII } from '@corporate-card/core/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from './Avatar';
import { FittedText } from './FittedText';
import { Skeleton, SkeletonBlock, SkeletonRows, SkeletonText } from './Skeleton';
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

/** The loading state of a screen that starts with a PersonHeader. */
export function PersonSkeleton() {
  return (
    <Skeleton>
      <View style={styles.header}>
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={RADII.pill} />
        <SkeletonText variant="subtitle" width="55%" />
      </View>
      <SkeletonBlock height={120} borderRadius={RADII.group} />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingBottom: 6 },
  texts: { flex: 1 },
  badge: { alignItems: 'flex-start', marginTop: 6 },
});
