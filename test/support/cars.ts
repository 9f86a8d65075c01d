import { join } from 'node:path';
import { type Vehicle, type VehicleDraft, vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import type { DataSource } from 'typeorm';
import { importFile } from '../../backend/src/operator/importer.ts';
import { models } from '../../backend/src/operator/kinds/models.ts';
import { specs } from '../../backend/src/operator/kinds/specs.ts';
import type { Person } from '../../dev/people.ts';

export const SAMPLE_FILES = join(import.meta.dirname, '../../dev/samples/files');

export const AVANTE: VehicleDraft = {
  plate: '123가4567',
  maker: '현대',
  model: '아반떼 CN7',
  year: 2021,
  fuelType: 'gasoline',
  specSource: 'manual',
  startOdometerKm: 42_000,
};

/** Imports the sample models and spec records. */
export async function loadCatalogue({ database }: { database: DataSource }): Promise<void> {
  await importFile(database, models, join(SAMPLE_FILES, 'models.csv'));
  await importFile(database, specs, join(SAMPLE_FILES, 'specs.csv'));
}

export function addCar(owner: Person, changes: Partial<VehicleDraft> = {}): Promise<Vehicle> {
  return owner.call(vehicleRoutes.create, { body: { ...AVANTE, ...changes } });
}
