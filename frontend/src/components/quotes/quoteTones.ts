import type { QuoteStatus, Verdict } from '@chageun/domain/contracts/quotes';
import type { PriceStanding } from '@chageun/domain/rules/quote-flag';
import type { Tone } from '../../theme/tones';

export const STATUS_TONE: Record<QuoteStatus, Tone> = { pending: 'info', reviewed: 'success' };
export const VERDICT_TONE: Record<Verdict, Tone> = {
  fair: 'success',
  high: 'error',
  low: 'chosen',
  unknown: 'neutral',
};
export const STANDING_TONE: Record<PriceStanding, Tone> = {
  unmatched: 'neutral',
  below: 'chosen',
  within: 'info',
  above: 'warning',
  high: 'error',
};
