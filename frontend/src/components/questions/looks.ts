import type { QuestionStatus, Urgency } from '@chageun/domain/contracts/questions';
import type { Lamp, QuestionCategory } from '@chageun/domain/contracts/symptoms';
import { i18n } from '../../i18n';
import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/tones';

export const TROUBLE_ICON: Record<QuestionCategory, IconName> = {
  warning_light: 'engine-outline',
  starting: 'car-battery',
  noise: 'volume-vibrate',
  brakes: 'car-brake-alert',
  tyres: 'tire',
  engine: 'car-shift-pattern',
  leaks: 'water-alert-outline',
  climate: 'air-conditioner',
  electrical: 'flash-outline',
  other: 'dots-horizontal',
};

/** Each lamp in the colour that it has on a dashboard. */
export const LAMP_LOOK: Record<Lamp, { icon: IconName; tone: 'error' | 'warning' }> = {
  oil_pressure: { icon: 'oil', tone: 'error' },
  brake: { icon: 'car-brake-alert', tone: 'error' },
  charging: { icon: 'car-battery', tone: 'error' },
  coolant: { icon: 'coolant-temperature', tone: 'error' },
  high_voltage: { icon: 'flash-alert', tone: 'error' },
  airbag: { icon: 'airbag', tone: 'error' },
  steering: { icon: 'steering', tone: 'warning' },
  engine: { icon: 'engine-outline', tone: 'warning' },
  engine_flashing: { icon: 'engine', tone: 'warning' },
  tyre_pressure: { icon: 'car-tire-alert', tone: 'warning' },
  abs: { icon: 'car-brake-abs', tone: 'warning' },
  stability: { icon: 'car-traction-control', tone: 'warning' },
};

export const STATUS_TONE: Record<QuestionStatus, Tone> = {
  open: 'info',
  answered: 'success',
  closed: 'neutral',
};

export const URGENCY_LOOK: Record<Urgency, { icon: IconName; tone: Tone }> = {
  stop: { icon: 'alert-octagon-outline', tone: 'error' },
  this_week: { icon: 'clock-alert-outline', tone: 'warning' },
  watch: { icon: 'eye-outline', tone: 'chosen' },
};

/** The rounded title face has no middle dot. */
export function threadTitle(category: QuestionCategory | undefined): string {
  if (!category) return i18n.t('questions.title');
  return i18n.t('questions.threadTitle', {
    category: i18n.t(`questions.category.${category}`).replace('·', ' '),
  });
}
