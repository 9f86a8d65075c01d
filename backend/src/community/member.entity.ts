import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('blocks')
export class BlockEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  blockerId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index('blocks_of_blocked')
  blockedId!: string;
}

@Entity('rules_acceptances')
export class RulesAcceptanceEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  userId!: string;

  @Column('timestamptz')
  acceptedAt!: Date;
}
