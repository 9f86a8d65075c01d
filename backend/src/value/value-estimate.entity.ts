import type { MatchingSale } from '@chageun/domain/contracts/value';
import type { Valuation, ValuedCar } from '@chageun/domain/rules/value';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

/** A car's latest estimate. */
@Entity('value_estimates')
export class ValueEstimateEntity implements Valuation, ValuedCar {
  @PrimaryColumn('uuid')
  @ForeignKey('vehicles', { onDelete: 'CASCADE' })
  vehicleId!: string;

  @Column('uuid')
  id!: string;

  @Column('text', { nullable: true })
  modelKey!: string | null;

  @Column('smallint')
  year!: number;

  @Column('integer')
  mileageKm!: number;

  @Column('integer', { nullable: true })
  lowKrw!: number | null;

  @Column('integer', { nullable: true })
  midKrw!: number | null;

  @Column('integer', { nullable: true })
  highKrw!: number | null;

  @Column('integer')
  sampleCount!: number;

  @Column('integer', { nullable: true })
  medianKm!: number | null;

  @Column('double precision', { nullable: true })
  adjustmentPercent!: number | null;

  @Column('jsonb')
  sales!: MatchingSale[];

  @Column('timestamptz')
  computedAt!: Date;
}
