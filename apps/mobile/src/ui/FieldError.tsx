import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { InlineIcon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.error}>
      <View style={styles.icon}>
        <InlineIcon icon={CircleAlert} size={15} color="danger" />
      </View>
      <Text variant="secondary" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
