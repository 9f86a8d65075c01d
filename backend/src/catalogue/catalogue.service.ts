import type { CarSpec, CarSpecDraft, Model, SpecRecord } from '@chageun/domain/contracts/catalogue';
import { ModelMatcher } from '@chageun/domain/rules/model-match';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { CAR_SPEC, WITH_MODEL } from '../database/car-spec-columns.ts';
import { ModelEntity } from './model.entity.ts';
import { SpecRecordEntity } from './spec-record.entity.ts';

@Injectable()
export class CatalogueService {
  constructor(private readonly database: DataSource) {}

  listModels(manager = this.database.manager): Promise<Model[]> {
    return manager.find(ModelEntity, { order: { maker: 'ASC', name: 'ASC' } });
  }

  /** For matching many names against the catalogue as it is now. */
  async matcher(manager = this.database.manager): Promise<ModelMatcher> {
    return new ModelMatcher(await this.listModels(manager));
  }

  /** The model with this key, name or alias. */
  async findModel(name: string, maker = '', manager = this.database.manager): Promise<Model | null> {
    const keyed = await manager.findOneBy(ModelEntity, { key: name });
    return keyed ?? (await this.matcher(manager)).match(name, maker);
  }

  /** Links typed names to the catalogue. They are kept as typed, but a key is no name to show. */
  async link(
    { maker, model }: Pick<CarSpec, 'maker' | 'model'>,
    manager = this.database.manager,
  ): Promise<Pick<CarSpec, 'maker' | 'model' | 'modelKey'>> {
    const listed = await this.findModel(model, maker, manager);
    return { maker, model: listed?.key === model ? listed.name : model, modelKey: listed?.key ?? null };
  }

  async findSpec(plate: string): Promise<SpecRecord | null> {
    const [record] = await this.database.query<SpecRecord[]>(
      `SELECT car.plate, ${CAR_SPEC} FROM spec_records car ${WITH_MODEL} WHERE car.plate = $1`,
      [plate],
    );
    return record ?? null;
  }

  /** Replaces the whole record, so that nothing of the wrong car stays in it. */
  async correctSpec(manager: EntityManager, plate: string, spec: CarSpecDraft): Promise<void> {
    const record: SpecRecordEntity = {
      plate,
      ...(await this.link(spec, manager)),
      year: spec.year,
      fuelType: spec.fuelType,
      trim: spec.trim || null,
      displacementCc: spec.displacementCc ?? null,
      batteryKwh: spec.batteryKwh ?? null,
      transmission: spec.transmission || null,
      seats: spec.seats ?? null,
    };
    await manager.upsert(SpecRecordEntity, record, ['plate']);
  }
}
