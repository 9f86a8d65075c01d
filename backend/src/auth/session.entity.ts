import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';

@Entity('sessions')
export class SessionEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index('sessions_of_user')
  userId!: string;

  @Column('text', { unique: true })
  tokenHash!: string;

  @Column('timestamptz')
  lastUsedAt!: Date;
}
