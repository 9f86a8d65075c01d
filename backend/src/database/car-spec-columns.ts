import type { FuelType } from '@chageun/domain/contracts/common';
import { Column } from 'typeorm';

/** The columns that a spec record and an owner's car have in common. */
export abstract class CarSpecColumns {
  @Column('text')
  maker!: string;

  @Column('text')
  model!: string;

  /** Null when the catalogue does not list the model. */
  @Column('text', { nullable: true })
  modelKey!: string | null;

  @Column('text', { nullable: true })
  trim!: string | null;

  @Column('smallint')
  year!: number;

  @Column('text')
  fuelType!: FuelType;

  @Column('integer', { nullable: true })
  displacementCc!: number | null;

  @Column('double precision', { nullable: true })
  batteryKwh!: number | null;

  @Column('text', { nullable: true })
  transmission!: string | null;

  @Column('smallint', { nullable: true })
  seats!: number | null;
}

/** Selects a `CarSpec` from a table named `car` that has these columns, joined by `WITH_MODEL`. */
export const CAR_SPEC = `
  car.maker, car.model, car.model_key AS "modelKey", models.maker_en AS "makerEn", models.name_en AS "modelEn",
  coalesce(models.body_type, 'sedan') AS "bodyType", car.trim, car.year, car.fuel_type AS "fuelType",
  car.displacement_cc AS "displacementCc", car.battery_kwh AS "batteryKwh", car.transmission, car.seats`;

export const WITH_MODEL = 'LEFT JOIN models ON models.key = car.model_key';
