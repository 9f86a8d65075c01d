import type { ServiceMark } from '@chageun/domain/contracts/maintenance';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

@Entity('service_marks')
export class ServiceMarkEntity implements ServiceMark {
  @PrimaryColumn('uuid')
  @ForeignKey('vehicles', { onDelete: 'CASCADE' })
  vehicleId!: string;

  @PrimaryColumn('text')
  key!: string;

  @Column('date')
  date!: string;

  @Column('integer', { nullable: true })
  km!: number | null;
}
