import type { ColourName } from './palette';

/** Amber means "check this". Red is only for overdue, overpriced, unsafe and failed. */
export const TONES = {
  plain: { fill: 'card', ink: 'muted' },
  neutral: { fill: 'disc', ink: 'muted' },
  info: { fill: 'secondaryContainer', ink: 'onSecondaryContainer' },
  primary: { fill: 'primaryContainer', ink: 'onPrimaryContainer' },
  chosen: { fill: 'tertiaryContainer', ink: 'onTertiaryContainer' },
  success: { fill: 'successContainer', ink: 'success' },
  warning: { fill: 'warningContainer', ink: 'warning' },
  error: { fill: 'errorContainer', ink: 'error' },
} as const satisfies Record<string, { fill: ColourName; ink: ColourName }>;

export type Tone = keyof typeof TONES;
