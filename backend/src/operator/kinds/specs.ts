import { SPEC_RANGES } from '@chageun/domain/contracts/catalogue';
import { parsePlate } from '@chageun/domain/rules/plate';
import { decimal, fuelType, model, optional, text, wholeNumber } from '../cells.ts';
import { BadValue, type Cell, importKind } from '../import-kind.ts';

const plate: Cell<string> = {
  read(cell) {
    const parsed = parsePlate(cell);
    if (!parsed) throw new BadValue('is not a Korean plate, such as 123가4567');
    return parsed;
  },
};

/** Registries write 0 for an electric car's engine and a petrol car's battery. */
function unlessZero(figure: Cell<number>): Cell<number | null> {
  return optional({ read: (cell, models) => (Number(cell) === 0 ? null : figure.read(cell, models)) });
}

export const specs = importKind({
  table: 'spec_records',
  identity: ['plate'],
  cells: {
    plate,
    maker: text(),
    model,
    year: wholeNumber(SPEC_RANGES.year),
    fuelType,
    trim: optional(text()),
    displacementCc: unlessZero(wholeNumber(SPEC_RANGES.displacementCc)),
    batteryKwh: unlessZero(decimal(SPEC_RANGES.batteryKwh)),
    transmission: optional(text()),
    seats: optional(wholeNumber(SPEC_RANGES.seats)),
  },
  toRecord: (row) => ({
    plate: row.plate,
    maker: row.maker,
    model: row.model.name,
    model_key: row.model.key,
    year: row.year,
    fuel_type: row.fuelType,
    trim: row.trim,
    displacement_cc: row.displacementCc,
    battery_kwh: row.batteryKwh,
    transmission: row.transmission,
    seats: row.seats,
  }),
});
