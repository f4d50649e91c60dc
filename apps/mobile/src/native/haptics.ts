import * as Haptics from 'expo-haptics';
import type { HapticFeedback, HapticsService } from '../services/haptics';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const haptics: HapticsService = {
  play: (feedback) => void FEEDBACK_PLAYERS[feedback](),
};
