import { StyleSheet } from 'react-native';
import { Text } from './Text';

/** Explains the Group or Panel above it, aligned with headings and field hints. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="secondary" color="secondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: -4 } });
