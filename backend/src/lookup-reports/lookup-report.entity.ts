import type { ReportStatus } from '@chageun/domain/contracts/lookup-reports';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';

@Entity('lookup_reports')
@Index('lookup_reports_one_open', ['senderId', 'plate'], { unique: true, where: `status = 'open'` })
@Index('lookup_reports_by_time', ['createdAt', 'id'])
export class LookupReportEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index('lookup_reports_of_sender')
  senderId!: string;

  @Column('text')
  plate!: string;

  @Column('text')
  returnedModel!: string;

  @Column('text')
  correctModel!: string;

  @Column('text')
  note!: string;

  @Column('text', { nullable: true })
  imageUrl!: string | null;

  @Column('text', { default: 'open' })
  status!: ReportStatus;

  @Column('text', { nullable: true })
  reason!: string | null;

  @Column('timestamptz')
  createdAt!: Date;
}
