import type { CardRequest } from '@corporate-card/core/schemas/card-requests';
import type { Tone } from '../../ui/tones';

export const REQUEST_TONES: Record<CardRequest['status'], Tone> = {
  open: 'warning',
  approved: 'positive',
  rejected: 'danger',
  withdrawn: 'neutral',
};
