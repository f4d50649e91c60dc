import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps extends PropsWithChildren {
  /** Keeps VoiceOver from reaching anything below the overlay. */
  isModal: boolean;
}

/** Draws absolutely positioned `children` above sheets and modals, which iOS presents above the root view. */
export function WindowOverlay({ isModal, children }: WindowOverlayProps) {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>{children}</FullWindowOverlay>
  );
}
