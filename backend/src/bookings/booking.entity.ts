import type { Booking, BookingStatus } from '@chageun/domain/contracts/bookings';
import { Column, Entity, ForeignKey, Index, PrimaryColumn, PrimaryGeneratedColumn } from 'typeorm';

@Entity('bookings')
@Index('bookings_one_per_slot', ['shopId', 'slotStart'], {
  unique: true,
  where: `status IN ('requested', 'confirmed')`,
})
@Index('bookings_of_shop', ['shopId', 'slotStart', 'id'])
@Index('bookings_of_owner', ['ownerId', 'slotStart', 'id'])
export class BookingEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('shops', { onDelete: 'CASCADE' })
  shopId!: string;

  /** A visit that deleting its car cancels is kept with no car or owner, so that the shop can see what became of it. */
  @Column('uuid', { nullable: true })
  @ForeignKey('vehicles', { onDelete: 'CASCADE' })
  @Index('bookings_of_vehicle')
  vehicleId!: string | null;

  @Column('uuid', { nullable: true })
  @ForeignKey('users', { onDelete: 'CASCADE' })
  ownerId!: string | null;

  @Column('timestamptz')
  slotStart!: Date;

  @Column('text', { array: true })
  services!: string[];

  @Column('jsonb')
  serviceItems!: Booking['serviceItems'];

  @Column('text', { nullable: true })
  note!: string | null;

  @Column('text', { default: 'requested' })
  status!: BookingStatus;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz')
  @Index('bookings_awaiting_answer', { where: `status = 'requested'` })
  answerBy!: Date;

  @Column('timestamptz', { nullable: true })
  confirmedAt!: Date | null;

  @Column('timestamptz', { nullable: true })
  endedAt!: Date | null;

  @Column('text', { nullable: true })
  endedBy!: Booking['endedBy'];

  @Column('text', { nullable: true })
  reason!: string | null;
}

@Entity('blocked_slots')
export class BlockedSlotEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('shops', { onDelete: 'CASCADE' })
  shopId!: string;

  @PrimaryColumn('timestamptz')
  slotStart!: Date;
}
