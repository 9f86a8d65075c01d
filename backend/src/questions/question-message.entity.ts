import type { Role } from '@chageun/domain/contracts/common';
import type { SuggestedItem, Urgency } from '@chageun/domain/contracts/questions';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('question_messages')
@Index('question_messages_in_order', ['questionId', 'position'], { unique: true })
export class QuestionMessageEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('questions', { onDelete: 'CASCADE' })
  questionId!: string;

  @Column('integer')
  position!: number;

  @Column('uuid', { nullable: true })
  @ForeignKey('users', { onDelete: 'SET NULL' })
  @Index('question_messages_of_author')
  authorId!: string | null;

  @Column('text')
  authorRole!: Role;

  @Column('text')
  body!: string;

  @Column('text', { array: true })
  images!: string[];

  @Column('text', { nullable: true })
  urgency!: Urgency | null;

  @Column('text', { nullable: true })
  cause!: string | null;

  /** With the prices that stood when the answer was written. */
  @Column('jsonb', { default: [] })
  serviceItems!: SuggestedItem[];

  @Column('boolean', { default: false })
  helpful!: boolean;

  @Column('timestamptz')
  at!: Date;
}
