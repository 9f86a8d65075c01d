import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

/** A row outlives its sender, car and holder until its files are gone, so no file is ever forgotten. */
@Entity('photos')
export class PhotoEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey('users', { onDelete: 'SET NULL' })
  @Index('photos_of_sender')
  senderId!: string | null;

  @Column('text', { nullable: true })
  holderKind!: string | null;

  @Column('uuid', { nullable: true })
  @Index('photos_of_holder')
  holderId!: string | null;

  @Column('uuid', { nullable: true })
  @Index('photos_of_vehicle')
  vehicleId!: string | null;

  /** Null while a record holds the photo. */
  @Column('timestamptz', { nullable: true })
  @Index('photos_to_sweep', { where: 'remove_at IS NOT NULL' })
  removeAt!: Date | null;
}
