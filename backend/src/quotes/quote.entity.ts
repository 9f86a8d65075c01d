import type { Quote, QuoteLine, QuoteStatus } from '@chageun/domain/contracts/quotes';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('quotes')
@Index('quotes_of_owner', ['ownerId', 'createdAt', 'id'])
@Index('quote_queue', ['status', 'createdAt', 'id'])
export class QuoteEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('uuid')
  @ForeignKey('vehicles', { onDelete: 'CASCADE' })
  @Index('quotes_of_vehicle')
  vehicleId!: string;

  @Column('jsonb')
  car!: Quote['car'];

  @Column('text', { nullable: true })
  imageUrl!: string | null;

  @Column('jsonb')
  lines!: QuoteLine[];

  @Column('boolean')
  vatIncluded!: boolean;

  @Column('text')
  shopName!: string;

  @Column('text')
  note!: string;

  @Column('text')
  status!: QuoteStatus;

  @Column('uuid', { nullable: true })
  @ForeignKey('users', { onDelete: 'SET NULL' })
  @Index('quotes_of_reviewer')
  reviewerId!: string | null;

  @Column('text', { nullable: true })
  comment!: string | null;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz', { nullable: true })
  reviewedAt!: Date | null;
}
