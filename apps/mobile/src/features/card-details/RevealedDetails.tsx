import { CARD_FACES, RADII } from '@corporate-card/core/design-tokens';
import Copy from 'lucide-react-native/icons/copy';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { Text, type TextProps } from '../../ui/Text';
import { MIN_TOUCH_SIZE, useIsNarrowScreen } from '../../ui/theme';
import { showToast } from '../../ui/toast-store';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/use-announcement';
import { useSecondsUntil } from '../../ui/use-seconds-until';
import type { RevealedCard } from './use-card-reveal';
import { useScreenCaptureBlock } from './use-screen-capture-block';

const FACE = CARD_FACES.virtual;

function FaceText({ style, ...props }: TextProps) {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      weight={600}
      {...props}
      style={[{ color: FACE.text }, style]}
    />
  );
}

function LabelledValue({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.labelledValue}>
      <FaceText variant="label" weight={400} style={{ color: FACE.secondary }}>
        {label}
      </FaceText>
      <FaceText isTabular>{value}</FaceText>
    </View>
  );
}

interface RevealedDetailsProps extends RevealedCard {
  companyName: string;
  onTimeout: () => void;
}

export function RevealedDetails({ details, hidesAt, companyName, onTimeout }: RevealedDetailsProps) {
  const { t } = useTranslation('cardDetails');
  const { clipboard } = useServices();
  const isNarrow = useIsNarrowScreen();
  const isCaptureBlocked = useScreenCaptureBlock();
  const seconds = useSecondsUntil(hidesAt);
  useAnnouncement(t('shown'));

  useEffect(() => {
    if (seconds === 0) onTimeout();
  }, [seconds, onTimeout]);

  async function copyNumber() {
    await clipboard.copyText(details.number, { isSensitive: true });
    showToast({ message: t('copied'), tone: 'success' });
  }

  if (!isCaptureBlocked) return null;
  const groupedNumber = details.number.replace(/(\d{4})(?=\d)/g, '$1 ');
  const spokenNumber = details.number.split('').join(' ');
  const expiry = `${String(details.expiryMonth).padStart(2, '0')}/${String(details.expiryYear).slice(-2)}`;

  return (
    <>
      <FaceText variant={isNarrow ? 'secondary' : 'body'}>{companyName}</FaceText>
      <View style={styles.details}>
        <View style={styles.row}>
          <FaceText
            aria-label={`${t('number')}: ${spokenNumber}`}
            variant={isNarrow ? 'body' : 'subtitle'}
            isTabular
            adjustsFontSizeToFit
            style={styles.number}
          >
            {groupedNumber}
          </FaceText>
          <Touchable aria-label={t('copyNumber')} onPress={() => void copyNumber()} style={styles.copyButton}>
            <Copy size={19} color={FACE.text} />
          </Touchable>
        </View>
        <View style={[styles.row, styles.bottomRow, isNarrow && styles.narrowBottomRow]}>
          <LabelledValue label={t('expires')} value={expiry} />
          <LabelledValue label={t('cvc')} value={details.cvc} />
          <View style={styles.countdown}>
            <Timer size={14} color={CARD_FACES.physical.text} />
            <FaceText variant="label" isTabular style={styles.countdownText}>
              {t('hidesIn', { seconds })}
            </FaceText>
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  bottomRow: { alignItems: 'flex-end', gap: 24 },
  narrowBottomRow: { gap: 14 },
  number: { flexShrink: 1, letterSpacing: 0 },
  copyButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  labelledValue: { gap: 1 },
  countdown: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    marginLeft: 'auto',
    paddingVertical: 4,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
    backgroundColor: FACE.text,
  },
  countdownText: { flexShrink: 1, color: CARD_FACES.physical.text },
});
