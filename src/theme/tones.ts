import type { ColorName } from './tokens';

export type Tone = 'primary' | 'accent' | 'success' | 'warning' | 'error' | 'muted';

/** The classes are written out because Tailwind finds them by scanning the source. */
export const TONES: Record<Tone, { color: ColorName; text: string; tint: string; fill: string }> = {
  primary: { color: 'primary', text: 'text-primary', tint: 'bg-primary/10', fill: 'bg-primary' },
  accent: { color: 'accent-text', text: 'text-accent-text', tint: 'bg-accent/15', fill: 'bg-accent-text' },
  success: { color: 'success', text: 'text-success', tint: 'bg-success/10', fill: 'bg-success' },
  warning: { color: 'warning', text: 'text-warning', tint: 'bg-warning/10', fill: 'bg-warning' },
  error: { color: 'error', text: 'text-error', tint: 'bg-error/10', fill: 'bg-error' },
  muted: { color: 'muted', text: 'text-muted', tint: 'bg-muted/10', fill: 'bg-muted' },
};
