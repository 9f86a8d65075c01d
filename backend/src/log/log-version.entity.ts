import type { EntryKind } from '@chageun/domain/contracts/log';
import type { EntryVersion } from '@chageun/domain/rules/sync';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

/** The last write to an entry. It outlives the entry as the marker of its delete, and holds none of its content. */
@Entity('log_versions')
@Index('log_versions_of_owner', ['ownerId', 'kind', 'revision'])
export class LogVersionEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('text')
  kind!: EntryKind;

  /** Every car that has held the entry, so that each of their logs learns when it leaves. */
  @Column('uuid', { array: true })
  vehicleIds!: string[];

  @Column('bigint')
  revision!: string;

  @Column('timestamptz')
  editedAt!: Date;

  @Column('jsonb')
  cappedEdits!: EntryVersion['cappedEdits'];
}

/** Raised inside each write's transaction. Its row lock makes an owner's revisions commit in order. */
@Entity('log_counters')
export class LogCounterEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('bigint')
  revision!: string;
}
