import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { GROUP_PADDING } from './theme';

/** Explains the Group or Panel above it, aligned with its content. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="secondary" color="secondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: -4, paddingHorizontal: GROUP_PADDING } });
