import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FADE_DURATION_MS } from '../../../ui/theme';
import { clampOffset, fitSize, getMaxOffset, getZoomedOffset, type Size } from './zoom-geometry';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const MIN_SWIPE_DISTANCE = 60;
const EMPTY_SIZE = { width: 0, height: 0 };

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Called for a horizontal swipe while the image is not zoomed: 1 for forward, -1 for back. */
  onSwipe?: (direction: 1 | -1) => void;
}

export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps) {
  const { t } = useTranslation('receipts');
  const [frame, setFrame] = useState<Size>(EMPTY_SIZE);
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const fittedSize = imageSize ? fitSize(imageSize, frame) : frame;
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function getZoomedOffsets(nextScale: number, focalX: number, focalY: number) {
    'worklet';
    const scaleChange = nextScale / scale.get();
    const x = getZoomedOffset(offsetX.get(), focalX - frame.width / 2, scaleChange);
    const y = getZoomedOffset(offsetY.get(), focalY - frame.height / 2, scaleChange);
    const maxOffset = getMaxOffset(fittedSize, frame, nextScale);
    return { x: clampOffset(x, maxOffset.x), y: clampOffset(y, maxOffset.y) };
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const nextScale = Math.min(MAX_SCALE, Math.max(1, scale.get() * scaleChange));
      const { x, y } = getZoomedOffsets(nextScale, focalX, focalY);
      offsetX.set(x);
      offsetY.set(y);
      scale.set(nextScale);
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: (event) => {
      'worklet';
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const { x, y } = getZoomedOffsets(nextScale, event.x, event.y);
      offsetX.set(withTiming(x));
      offsetY.set(withTiming(y));
      scale.set(withTiming(nextScale));
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const maxOffset = getMaxOffset(fittedSize, frame, scale.get());
      const isSwiping = onSwipe !== undefined && scale.get() === 1;
      offsetX.set(isSwiping ? offsetX.get() + changeX : clampOffset(offsetX.get() + changeX, maxOffset.x));
      offsetY.set(clampOffset(offsetY.get() + changeY, maxOffset.y));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      if (scale.get() > 1) {
        const maxOffset = getMaxOffset(fittedSize, frame, scale.get());
        offsetX.set(withDecay({ velocity: velocityX, clamp: [-maxOffset.x, maxOffset.x] }));
        offsetY.set(withDecay({ velocity: velocityY, clamp: [-maxOffset.y, maxOffset.y] }));
        return;
      }
      if (onSwipe && Math.abs(offsetX.get()) > MIN_SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, offsetX.get() < 0 ? 1 : -1);
      offsetX.set(withTiming(0));
    },
  });

  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityHint={t('viewer.zoomHint')}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[styles.image, zoomStyle]}>
          <Image
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            transition={FADE_DURATION_MS}
            onLoad={({ source }) => setImageSize(source)}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, image: { flex: 1 } });
