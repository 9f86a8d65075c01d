import type { CarSpec } from '@chageun/domain/contracts/catalogue';
import type { Role } from '@chageun/domain/contracts/common';
import type { PastWork, QuestionStatus, Urgency } from '@chageun/domain/contracts/questions';
import type { DangerSign, Lamp, Occasion, Onset, QuestionCategory } from '@chageun/domain/contracts/symptoms';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('questions')
@Index('questions_of_owner', ['ownerId', 'updatedAt', 'id'])
@Index('questions_waiting', ['queuedAt', 'id'], { where: "status = 'open'" })
@Index('questions_taken', ['queuedAt', 'id'], {
  where: "status = 'open' AND (claimed_by IS NOT NULL OR answered_by IS NOT NULL)",
})
@Index('questions_unsafe', ['status', 'queuedAt', 'id'], { where: "danger_signs <> '{}'" })
@Index('questions_done', ['updatedAt', 'id'], { where: "status <> 'open'" })
@Index('questions_claimed_by', ['claimedBy'])
@Index('questions_answered_by', ['answeredBy', 'updatedAt', 'id'])
export class QuestionEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('uuid')
  @ForeignKey('vehicles', { onDelete: 'CASCADE' })
  @Index('questions_of_vehicle')
  vehicleId!: string;

  @Column('text')
  category!: QuestionCategory;

  @Column('text')
  body!: string;

  @Column('text', { array: true })
  images!: string[];

  @Column('text', { array: true })
  occasions!: Occasion[];

  @Column('text', { nullable: true })
  onset!: Onset | null;

  @Column('text', { array: true })
  lamps!: Lamp[];

  @Column('text', { array: true })
  dangerSigns!: DangerSign[];

  @Column('jsonb')
  car!: CarSpec;

  @Column('integer')
  mileageKm!: number;

  @Column('jsonb', { nullable: true })
  recentWork!: PastWork[] | null;

  @Column('text')
  status!: QuestionStatus;

  @Column('text', { nullable: true })
  urgency!: Urgency | null;

  @Column('text', { nullable: true })
  cause!: string | null;

  @Column('text', { nullable: true })
  resolution!: string | null;

  @Column('text', { nullable: true })
  closedBy!: Role | null;

  @Column('boolean', { default: false })
  unread!: boolean;

  @Column('uuid', { nullable: true })
  @ForeignKey('users', { onDelete: 'SET NULL' })
  claimedBy!: string | null;

  @Column('timestamptz', { nullable: true })
  claimedUntil!: Date | null;

  /** The engineer who answered last. */
  @Column('uuid', { nullable: true })
  @ForeignKey('users', { onDelete: 'SET NULL' })
  answeredBy!: string | null;

  @Column('timestamptz', { nullable: true })
  @Index('questions_first_answered')
  firstAnsweredAt!: Date | null;

  @Column('timestamptz')
  waitingSince!: Date;

  /** Its place in the queue: `waitingSince`, less a head start for a danger sign. */
  @Column('timestamptz')
  queuedAt!: Date;

  @Column('text')
  searchText!: string;

  @Column('integer', { array: true, select: false })
  @Index('questions_search', { type: 'gin' })
  searchGrams!: number[];

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz')
  updatedAt!: Date;
}
