import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

/**
 * Shows `title` in the navigation header while the content is scrolled beyond `minOffset`,
 * where the screen's own heading is hidden. Returns the content's `onScroll` callback.
 */
export function useScrollTitle(title: string | undefined, minOffset: number): (offset: number) => void {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const headerTitle = isVisible && title ? title : '';
  useLayoutEffect(() => navigation.setOptions({ title: headerTitle }), [navigation, headerTitle]);
  return (offset) => setIsVisible(offset > minOffset);
}
