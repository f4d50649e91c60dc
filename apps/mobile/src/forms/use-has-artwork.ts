import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../ui/theme';

const MIN_WINDOW_HEIGHT = 740;

/** False in a low window and with large text, where a picture would push a form's fields out of view. */
export function useHasArtwork(): boolean {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return height >= MIN_WINDOW_HEIGHT && !isLargeText;
}
