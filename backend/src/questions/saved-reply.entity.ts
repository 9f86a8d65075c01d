import type { Urgency } from '@chageun/domain/contracts/questions';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('saved_replies')
export class SavedReplyEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', { select: false })
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index('saved_replies_of_engineer')
  engineerId!: string;

  @Column('text')
  body!: string;

  @Column('text', { nullable: true })
  urgency!: Urgency | null;

  @Column('text')
  cause!: string;
}
