import type { Role } from '@chageun/domain/contracts/common';
import { Column, Entity, ForeignKey, Generated, Index, PrimaryColumn } from 'typeorm';

@Entity('enquiries')
@Index('enquiries_of_owner', ['ownerId', 'updatedAt', 'id'])
@Index('enquiries_of_shop', ['shopId', 'updatedAt', 'id'])
export class EnquiryEntity {
  /** Also the id of its first message. */
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('uuid')
  @ForeignKey('shops', { onDelete: 'CASCADE' })
  shopId!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey('vehicles', { onDelete: 'SET NULL' })
  @Index('enquiries_of_vehicle')
  vehicleId!: string | null;

  /** As it was on sending, so that the shop cannot follow the owner's driving. */
  @Column('integer', { nullable: true })
  mileageKm!: number | null;

  @Column('text', { nullable: true })
  contactPhone!: string | null;

  @Column('boolean', { default: false })
  answered!: boolean;

  /** Whether the other side has seen the latest message. */
  @Column('boolean', { default: false })
  seen!: boolean;

  @Column('timestamptz')
  updatedAt!: Date;
}

@Entity('enquiry_messages')
@Index('enquiry_messages_in_order', ['enquiryId', 'position'])
export class EnquiryMessageEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('enquiries', { onDelete: 'CASCADE' })
  enquiryId!: string;

  @Column('bigint')
  @Generated('increment')
  position!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey('users', { onDelete: 'SET NULL' })
  @Index('enquiry_messages_of_author')
  authorId!: string | null;

  @Column('text')
  authorRole!: Role;

  @Column('text')
  body!: string;

  @Column('text', { array: true })
  images!: string[];

  @Column('timestamptz')
  at!: Date;
}
