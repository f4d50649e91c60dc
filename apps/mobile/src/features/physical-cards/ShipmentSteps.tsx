import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FittedText } from '../../ui/FittedText';
import { Icon } from '../../ui/Icon';
import { useFontScale } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';

const MARKER_SIZE = 22;

interface Step {
  title: string;
  detail: string;
  isDone: boolean;
}

export function ShipmentSteps({ steps }: { steps: Step[] }) {
  const { t } = useTranslation('physicalCards');
  const styles = useStyles();
  // Centres each marker on its title's first line, which is as high as the marker at font scale 1.
  const railTop = (MARKER_SIZE * (useFontScale('body') - 1)) / 2;
  return (
    <View>
      {steps.map(({ title, detail, isDone }, index) => {
        const nextStep = steps[index + 1];
        const state = t(isDone ? 'delivery.stepDone' : 'delivery.stepOpen');
        return (
          <View
            key={title}
            accessible
            aria-label={[title, detail, state].filter(Boolean).join(', ')}
            style={styles.step}
          >
            <View style={[styles.rail, { top: railTop }]}>
              <View style={[styles.marker, isDone && styles.doneMarker]}>
                {isDone && <Icon icon={Check} size={14} color="onPrimary" />}
              </View>
              {nextStep && <View style={[styles.line, nextStep.isDone && styles.doneLine]} />}
            </View>
            <View style={[styles.texts, nextStep && styles.spacedTexts]}>
              <FittedText weight={500}>{title}</FittedText>
              <FittedText variant="secondary" color="secondary">
                {detail}
              </FittedText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  step: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    borderRadius: MARKER_SIZE / 2,
  },
  doneMarker: { borderColor: colors.primary, backgroundColor: colors.primary },
  line: { flex: 1, width: 2, marginVertical: 3, backgroundColor: colors.border },
  doneLine: { backgroundColor: colors.primary },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: 16 },
}));
