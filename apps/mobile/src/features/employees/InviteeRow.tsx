import type { EmailListEntry } from '@corporate-card/core/email-list';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { FittedText } from '../../ui/FittedText';
import { RowFrame } from '../../ui/RowFrame';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { toWrappableEmail } from '../../ui/wrappable-email';

interface InviteeRowProps {
  invitee: EmailListEntry;
  /** Why the invitee got no invitation. */
  skipReason?: string;
}

export function InviteeRow({ invitee: { email, firstName, lastName }, skipReason }: InviteeRowProps) {
  const isLargeText = useIsLargeText();
  const name = `${firstName} ${lastName}`.trim();
  const wrappableEmail = toWrappableEmail(email);
  const details = [name && wrappableEmail, skipReason].filter(Boolean);
  return (
    <RowFrame
      aria-label={[name, email, skipReason].filter(Boolean).join(', ')}
      leading={!isLargeText && <Avatar name={name || email} />}
    >
      <View style={styles.texts}>
        <FittedText weight={500}>{name || wrappableEmail}</FittedText>
        {details.map((detail) => (
          <Text key={detail} variant="secondary" color="secondary">
            {detail}
          </Text>
        ))}
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
