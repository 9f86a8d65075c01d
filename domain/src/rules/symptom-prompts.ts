import type { FuelType } from '../contracts/common.ts';
import { type Lamp, lampSchema, type Occasion, type QuestionCategory } from '../contracts/symptoms.ts';

const OCCASIONS: Record<QuestionCategory, Occasion[]> = {
  warning_light: ['starting', 'accelerating', 'sometimes', 'always'],
  starting: ['first_drive', 'cold_weather', 'long_parking', 'sometimes', 'always'],
  noise: ['idling', 'accelerating', 'braking', 'turning', 'bumps', 'high_speed', 'always'],
  brakes: ['braking', 'first_drive', 'high_speed', 'always'],
  tyres: ['high_speed', 'turning', 'cold_weather', 'always'],
  engine: ['first_drive', 'idling', 'accelerating', 'shifting', 'always'],
  leaks: ['long_parking', 'after_driving', 'rain', 'always'],
  climate: ['cooling', 'heating', 'idling', 'always'],
  electrical: ['charging', 'starting', 'rain', 'sometimes', 'always'],
  other: ['sometimes', 'always'],
};

const OFTEN_WITH_A_LAMP: QuestionCategory[] = ['warning_light', 'starting', 'engine', 'electrical'];
const ENGINE_LAMPS: Lamp[] = ['oil_pressure', 'engine', 'engine_flashing'];

export interface SymptomPrompts {
  occasions: Occasion[];
  lamps: Lamp[];
}

/** What is worth asking about this kind of trouble in this kind of car. */
export function promptsFor(category: QuestionCategory | null, fuelType: FuelType): SymptomPrompts {
  if (!category) return { occasions: [], lamps: [] };
  const hasDriveBattery = fuelType === 'electric' || fuelType === 'hybrid';
  const isFitted = (lamp: Lamp): boolean =>
    lamp === 'high_voltage' ? hasDriveBattery : fuelType !== 'electric' || !ENGINE_LAMPS.includes(lamp);
  return {
    occasions: OCCASIONS[category].filter((occasion) => occasion !== 'charging' || hasDriveBattery),
    lamps: OFTEN_WITH_A_LAMP.includes(category) ? lampSchema.options.filter(isFitted) : [],
  };
}
