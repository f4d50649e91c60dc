import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { RowFrame } from '../../ui/RowFrame';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';

/** Either text can be an email address, which has no place to wrap, so both are shortened in the middle. */
export function InviteeRow({ title, subtitle }: { title: string; subtitle?: string }) {
  const isLargeText = useIsLargeText();
  const lineProps = { numberOfLines: isLargeText ? undefined : 1, ellipsizeMode: 'middle' } as const;
  return (
    <RowFrame
      aria-label={[title, subtitle].filter(Boolean).join(', ')}
      leading={!isLargeText && <Avatar name={title} />}
    >
      <View style={styles.texts}>
        <Text weight={500} {...lineProps}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="secondary" {...lineProps}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
