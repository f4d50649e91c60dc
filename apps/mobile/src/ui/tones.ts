import type { Colors } from '@corporate-card/core/design-tokens';

export type Tone = 'neutral' | 'positive' | 'warning' | 'danger' | 'accent';

export const TONE_COLORS: Record<Tone, { foreground: keyof Colors; background: keyof Colors }> = {
  neutral: { foreground: 'text', background: 'muted' },
  positive: { foreground: 'positive', background: 'positiveBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
  accent: { foreground: 'onAccent', background: 'accent' },
};
