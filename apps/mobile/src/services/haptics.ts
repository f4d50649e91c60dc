export type HapticFeedback = 'success' | 'error' | 'selection' | 'impact';

export interface HapticsService {
  play: (feedback: HapticFeedback) => void;
}
