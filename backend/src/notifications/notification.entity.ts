import type { Locale } from '@chageun/domain/contracts/common';
import type { NotificationKind } from '@chageun/domain/contracts/notifications';
import { Column, Entity, ForeignKey, Generated, Index, PrimaryColumn } from 'typeorm';

@Entity('notifications')
@Index('notifications_of_user', ['userId', 'position'])
@Index('notifications_unread', ['userId', 'link'], { where: 'NOT read' })
export class NotificationEntity {
  @PrimaryColumn('uuid')
  id!: string;

  /** Orders notifications made at the same instant. */
  @Column('bigint')
  @Generated('increment')
  position!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  userId!: string;

  @Column('text')
  kind!: NotificationKind;

  @Column('text')
  link!: string;

  /** Both languages are kept, so that the list follows a change of language. */
  @Column('jsonb')
  text!: Record<Locale, string>;

  @Column('boolean', { default: false })
  read!: boolean;

  @Column('timestamptz')
  @Index('notifications_by_age')
  createdAt!: Date;
}

@Entity('muted_notifications')
export class MutedNotificationEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  userId!: string;

  @PrimaryColumn('text')
  kind!: NotificationKind;
}
