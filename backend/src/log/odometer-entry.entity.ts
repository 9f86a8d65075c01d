import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('odometer_entries')
@Index('odometer_entries_of_vehicle', ['vehicleId', 'date', 'createdAt', 'id'])
export class OdometerEntryEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('vehicles', { onDelete: 'CASCADE' })
  vehicleId!: string;

  @Column('date')
  date!: string;

  @Column('integer')
  km!: number;

  @Column('timestamptz')
  createdAt!: Date | string;

  @Column('timestamptz')
  editedAt!: Date | string;
}
