import type { TextColor } from './Text';

export type Tone = 'neutral' | 'attention' | 'danger' | 'success' | 'info';

/** A tint and the text colour that has at least 4.5:1 contrast on it. */
export const TONES: Record<Tone, { background: string; color: TextColor }> = {
  neutral: { background: 'bg-inset', color: 'muted' },
  attention: { background: 'bg-attention-tint', color: 'attention' },
  danger: { background: 'bg-danger-tint', color: 'danger' },
  success: { background: 'bg-success-tint', color: 'success' },
  info: { background: 'bg-info-tint', color: 'info' },
};
