export type HapticFeedback = 'success' | 'error';

export interface HapticsService {
  play: (feedback: HapticFeedback) => void;
}
