import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

afterEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

/** Waits until the app has asked the screen reader to speak `message`. */
export function waitUntilAnnounced(message) {
  return waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message));
}
