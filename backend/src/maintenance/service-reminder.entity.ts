import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';

/** A reminder that was sent. Its primary key allows one for each car, item and last service. */
@Entity('service_reminders')
export class ServiceReminderEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('vehicles', { onDelete: 'CASCADE' })
  vehicleId!: string;

  @PrimaryColumn('text')
  key!: string;

  @PrimaryColumn('text')
  lastService!: string;
}
