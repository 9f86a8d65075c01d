import { Entity, PrimaryColumn } from 'typeorm';
import { CarSpecColumns } from '../database/car-spec-columns.ts';

@Entity('spec_records')
export class SpecRecordEntity extends CarSpecColumns {
  /** Lookup is exact, so the index compares bytes, which is much cheaper than a language's order. */
  @PrimaryColumn('text', { collation: 'C' })
  plate!: string;
}
