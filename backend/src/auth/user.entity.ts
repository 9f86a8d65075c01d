import type { Locale, Role } from '@chageun/domain/contracts/common';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';

@Entity('users')
@Check('users_can_sign_in', 'email IS NOT NULL OR phone IS NOT NULL')
@Index('users_staff', ['role'], { where: `role <> 'owner'` })
export class UserEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text', { nullable: true, unique: true })
  email!: string | null;

  @Column('text', { nullable: true, unique: true })
  phone!: string | null;

  @Column('text', { default: 'owner' })
  role!: Role;

  @Column('uuid', { nullable: true })
  @ForeignKey('shops')
  @Index('users_of_shop', { where: 'shop_id IS NOT NULL' })
  shopId!: string | null;

  @Column('text', { default: '' })
  displayName!: string;

  @Column('text', { default: 'ko' })
  locale!: Locale;

  @Column('text', { nullable: true })
  district!: string | null;

  @Column('timestamptz')
  createdAt!: Date;
}
