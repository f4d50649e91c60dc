import type { AdminOverview } from '@corporate-card/core/schemas/admin-overview';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { SkeletonBlock } from '../../ui/Skeleton';
import { useTheme } from '../../ui/theme';
import { getSpendCurves } from './spend-curves';

const HEIGHT = 72;
const DOT_RADIUS = 4.5;
const PREVIOUS_MONTH_STROKE = { strokeWidth: 1.5, strokeDasharray: '2 4', strokeLinecap: 'round' } as const;

/** This month's running spend against the previous month's. The panel around it has the accessible label. */
export function SpendChart({ overview }: { overview: AdminOverview }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const curves = getSpendCurves(overview, width - DOT_RADIUS - 1, HEIGHT - 2 * DOT_RADIUS);

  return (
    <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg aria-hidden width={width} height={HEIGHT}>
          <G transform={`translate(1 ${DOT_RADIUS})`} fill="none" strokeLinejoin="round">
            <Path d={curves.areaPath} fill={colors.primary} fillOpacity={0.11} />
            <Path d={curves.previousPath} stroke={colors.controlBorder} {...PREVIOUS_MONTH_STROKE} />
            <Path d={curves.currentPath} stroke={colors.primary} strokeWidth={2.5} strokeLinecap="round" />
            <Circle cx={curves.endPoint.x} cy={curves.endPoint.y} r={DOT_RADIUS} fill={colors.primary} />
          </G>
        </Svg>
      )}
    </View>
  );
}

export function SpendChartSkeleton() {
  return (
    <View style={styles.chart}>
      <SkeletonBlock height={HEIGHT - 8} />
    </View>
  );
}

export function PreviousMonthSwatch() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={16} height={2}>
      <Path d="M1 1H15" stroke={colors.controlBorder} {...PREVIOUS_MONTH_STROKE} />
    </Svg>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT, marginTop: 8 } });
