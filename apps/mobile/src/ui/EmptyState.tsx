import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';
import { useIsLargeText } from './theme';
import { useAnnouncement } from './use-announcement';

// These are the result of a search or a request, while the screen reader's focus is elsewhere.
const ANNOUNCED_ILLUSTRATIONS: IllustrationName[] = ['search', 'error'];

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  const isLargeText = useIsLargeText();
  useAnnouncement(ANNOUNCED_ILLUSTRATIONS.includes(illustration) ? title : null);
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <View style={styles.texts}>
        <Text role="heading" variant="subtitle" isCentered style={!isLargeText && styles.title}>
          {title}
        </Text>
        {message ? (
          <Text color="secondary" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <View style={styles.action}>
          <Button size={isLargeText ? 'regular' : 'small'} {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: 24,
  },
  texts: { alignItems: 'center', gap: 8, maxWidth: 320 },
  // A narrower column balances the lines of a long title.
  title: { maxWidth: 290 },
  action: { minWidth: 180 },
});
