import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';

interface FormHeadingProps {
  title: string;
  message: string;
  /** Continues `message` on the next line. */
  children?: ReactNode;
}

export function FormHeading({ title, message, children }: FormHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <View accessible>
        <Text color="secondary">{message}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 8, marginVertical: 8 } });
