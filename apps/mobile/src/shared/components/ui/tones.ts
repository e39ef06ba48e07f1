import type { ColorToken } from '@/shared/theme';

/** The meaning of a tinted element: a badge, a banner or an icon circle. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const TONE_STYLES: Record<Tone, { backgroundClass: string; color: ColorToken }> = {
  neutral: { backgroundClass: 'bg-muted', color: 'text' },
  primary: { backgroundClass: 'bg-primary-soft', color: 'primary' },
  success: { backgroundClass: 'bg-success-soft', color: 'success' },
  warning: { backgroundClass: 'bg-warning-soft', color: 'warning' },
  danger: { backgroundClass: 'bg-danger-soft', color: 'danger' },
};
