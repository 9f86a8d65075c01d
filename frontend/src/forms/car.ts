import { type CarSpec, carSpecDraftSchema } from '@chageun/domain/contracts/catalogue';
import { calendarDateSchema, type FuelType, fuelTypeSchema } from '@chageun/domain/contracts/common';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { latestModelYear } from '@chageun/domain/rules/model-year';
import { parsePlate } from '@chageun/domain/rules/plate';
import { groupDigits, readDecimal, readWholeNumber } from '@chageun/domain/rules/typed-number';
import { z } from 'zod';
import { today } from '../utils/dates';
import { typedKmSchema } from './expense';
import { orBlank, typedNumber } from './typedNumber';

const rules = carSpecDraftSchema.shape;

export const plateFormSchema = z.object({
  plate: z.string().transform(parsePlate).pipe(z.string('garage.plate.invalid')),
});
export type PlateValues = z.input<typeof plateFormSchema>;

export const startFormSchema = z.object({
  startOdometerKm: typedKmSchema,
  startOdometerDate: calendarDateSchema,
});
export type StartValues = z.input<typeof startFormSchema>;
export type CheckedStart = z.output<typeof startFormSchema>;

function optionalFigure(
  name: 'displacementCc' | 'batteryKwh' | 'seats',
  read = readWholeNumber,
): z.ZodType<number | null, string> {
  return orBlank(typedNumber(read, rules[name].unwrap().unwrap(), `garage.invalid.${name}`));
}

export const specFormSchema = z.object({
  maker: rules.maker,
  model: z.string().trim().min(1, 'garage.invalid.model').pipe(rules.model),
  year: typedNumber(
    readWholeNumber,
    rules.year.refine((year) => year <= latestModelYear(today())),
    'garage.invalid.year',
  ),
  fuelType: fuelTypeSchema.nullable().pipe(z.enum(fuelTypeSchema.options, 'garage.invalid.fuelType')),
  trim: rules.trim.unwrap().unwrap(),
  displacementCc: optionalFigure('displacementCc'),
  batteryKwh: optionalFigure('batteryKwh', readDecimal),
  transmission: rules.transmission.unwrap().unwrap(),
  seats: optionalFigure('seats'),
});
export type SpecValues = z.input<typeof specFormSchema>;
export type CheckedSpec = z.output<typeof specFormSchema>;

export const carFormSchema = plateFormSchema.extend(specFormSchema.shape).extend(startFormSchema.shape);
export type CarValues = z.input<typeof carFormSchema>;
export type CheckedCar = z.output<typeof carFormSchema>;

export function hasEngine(fuelType: FuelType | null): boolean {
  return fuelType !== 'electric';
}

export function hasDriveBattery(fuelType: FuelType | null): boolean {
  return fuelType === 'electric' || fuelType === 'hybrid';
}

export function valuesOfSpec(spec: Partial<CarSpec>): SpecValues {
  return {
    maker: spec.maker ?? '',
    model: spec.model ?? '',
    year: String(spec.year ?? ''),
    fuelType: spec.fuelType ?? null,
    trim: spec.trim ?? '',
    displacementCc: String(spec.displacementCc ?? ''),
    batteryKwh: String(spec.batteryKwh ?? ''),
    transmission: spec.transmission ?? '',
    seats: String(spec.seats ?? ''),
  };
}

export function valuesOfStart(car: Partial<Vehicle> = {}): StartValues {
  return {
    startOdometerKm: groupDigits(String(car.startOdometerKm ?? '')),
    startOdometerDate: car.startOdometerDate ?? today(),
  };
}

export function valuesOfCar(car: Partial<Vehicle>): CarValues {
  return { plate: car.plate ?? '', ...valuesOfSpec(car), ...valuesOfStart(car) };
}
