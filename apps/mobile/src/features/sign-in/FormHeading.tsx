import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';

interface FormHeadingProps {
  title: string;
  message: string;
  /** Shown at the end of the title's line. */
  trailing?: ReactNode;
  /** Continues `message` on the next line. */
  children?: ReactNode;
}

export function FormHeading({ title, message, trailing, children }: FormHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      <View accessible>
        <Text color="secondary">{message}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 8, marginVertical: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
