import type { AutomaticMatch } from '@corporate-card/core/schemas/inbox';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Group } from '../../ui/Group';
import { RowFrame } from '../../ui/RowFrame';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { MIN_TOUCH_SIZE, useIsLargeText, useIsNarrowScreen } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ReceiptThumbnail } from './ReceiptThumbnail';
import { useTransactionTextValues, useUndoAttachment } from './use-attachment';
import { useInboxSummary } from './use-inbox';

function MatchRow({ match: { receipt, transaction } }: { match: AutomaticMatch }) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const isStacked = isLargeText || isNarrowScreen;
  const undo = useUndoAttachment();
  const textValues = useTransactionTextValues()(transaction);
  const undoButton = (
    <TextButton
      label={t('undo')}
      accessibilityLabel={t('undoFor', textValues)}
      isDisabled={undo.isPending}
      onPress={() => undo.mutate(receipt.id)}
    />
  );

  return (
    <RowFrame leading={!isLargeText && <ReceiptThumbnail receiptId={receipt.id} width={38} />}>
      <View style={styles.link}>
        <Touchable
          onPress={() => navigation.navigate('TransactionDetail', { transactionId: transaction.id })}
          style={styles.lines}
        >
          <Text weight={500} numberOfLines={1}>
            {textValues.merchant}
          </Text>
          <Text variant="secondary" color="secondary">
            {`${textValues.amount} · ${formatDate(transaction.occurredAt, 'dayMonthShort')}`}
          </Text>
        </Touchable>
        {isStacked && <View style={!isLargeText && styles.stackedUndo}>{undoButton}</View>}
      </View>
      {!isStacked && undoButton}
    </RowFrame>
  );
}

export function RecentMatches() {
  const { t } = useTranslation('inbox');
  const matches = useInboxSummary().data?.recentMatches ?? [];
  if (matches.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('recentMatches')} />
      <Group>
        {matches.map((match) => (
          <MatchRow key={match.receipt.id} match={match} />
        ))}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1 },
  lines: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  // The button's touch target is taller than its label, so it extends into the row's padding.
  stackedUndo: { marginTop: -4, marginBottom: -11 },
});
