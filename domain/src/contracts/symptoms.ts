import { z } from 'zod';

export const questionCategorySchema = z.enum([
  'warning_light',
  'starting',
  'noise',
  'brakes',
  'tyres',
  'engine',
  'leaks',
  'climate',
  'electrical',
  'other',
]);
export type QuestionCategory = z.infer<typeof questionCategorySchema>;

/** When a symptom shows. */
export const occasionSchema = z.enum([
  'first_drive',
  'starting',
  'idling',
  'accelerating',
  'shifting',
  'braking',
  'turning',
  'bumps',
  'high_speed',
  'long_parking',
  'after_driving',
  'cold_weather',
  'rain',
  'cooling',
  'heating',
  'charging',
  'sometimes',
  'always',
]);
export type Occasion = z.infer<typeof occasionSchema>;

/** How long ago a symptom began. */
export const onsetSchema = z.enum(['today', 'days', 'weeks', 'months']);
export type Onset = z.infer<typeof onsetSchema>;

export const lampSchema = z.enum([
  'oil_pressure',
  'brake',
  'charging',
  'coolant',
  'high_voltage',
  'airbag',
  'steering',
  'engine',
  'engine_flashing',
  'tyre_pressure',
  'abs',
  'stability',
]);
export type Lamp = z.infer<typeof lampSchema>;

/** A reason to stop driving. */
export const dangerSignSchema = z.enum([
  'smoke',
  'fuel_smell',
  'brake_failure',
  'steering_loss',
  'overheating',
  'tyre_damage',
  'knocking',
  'oil_pressure',
  'brake_warning',
  'charging_warning',
  'high_voltage',
  'engine_flashing',
]);
export type DangerSign = z.infer<typeof dangerSignSchema>;
