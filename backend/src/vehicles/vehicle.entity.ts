import type { SpecSource, VehicleStatus } from '@chageun/domain/contracts/vehicles';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { CarSpecColumns } from '../database/car-spec-columns.ts';

@Entity('vehicles')
@Index('vehicles_one_active_plate', ['ownerId', 'plate'], { unique: true, where: `status = 'active'` })
export class VehicleEntity extends CarSpecColumns {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index('vehicles_of_owner')
  ownerId!: string;

  @Column('text')
  plate!: string;

  @Column('text')
  specSource!: SpecSource;

  @Column('integer')
  startOdometerKm!: number;

  @Column('date')
  startOdometerDate!: string;

  @Column('text', { default: 'active' })
  status!: VehicleStatus;

  @Column('timestamptz')
  createdAt!: Date;
}
