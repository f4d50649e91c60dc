import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { FADE_DURATION_MS } from '../../ui/theme';

/** Fills its parent with the top of a receipt. */
export function ThumbnailImage({ uri }: { uri: string }) {
  return (
    <Image
      source={{ uri }}
      contentFit="cover"
      contentPosition="top"
      cachePolicy="none"
      transition={FADE_DURATION_MS}
      style={StyleSheet.absoluteFill}
    />
  );
}
