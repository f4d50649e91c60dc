import { CARD_FACES, RADII } from '@corporate-card/core/design-tokens';
import type { Cashback } from '@corporate-card/core/schemas/cashback';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useFormatters } from '../../i18n/use-formatters';
import { Text } from '../../ui/Text';
import { FILL_DURATION_MS } from '../../ui/theme';
import { listChartBars } from './chart-bars';

const FACE = CARD_FACES.physical;
const CHART_HEIGHT = 100;
const MIN_BAR_HEIGHT = 4;

function Bar({ ratio, color }: { ratio: number; color: string }) {
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(Math.max(MIN_BAR_HEIGHT, ratio * CHART_HEIGHT), { duration: FILL_DURATION_MS }),
  }));
  return <Animated.View style={[styles.bar, { backgroundColor: color }, heightStyle]} />;
}

/** Hidden from screen readers: the list of months has the same values. */
export function CashbackChart({ cashback }: { cashback: Cashback }) {
  const { formatDate } = useFormatters();
  return (
    <View aria-hidden style={styles.chart}>
      {listChartBars(cashback).map(({ month, ratio }) => (
        <View key={month} style={styles.column}>
          <View style={styles.barArea}>
            <Bar ratio={ratio} color={month === cashback.currentMonth ? FACE.pattern : FACE.overlay} />
          </View>
          <Text
            variant="label"
            weight={400}
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={{ color: FACE.secondary }}
          >
            {formatDate(month, 'monthShort')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 10 },
  column: { flex: 1, gap: 6 },
  barArea: { height: CHART_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: RADII.small },
});
