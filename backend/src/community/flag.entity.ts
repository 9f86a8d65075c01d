import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';

/** One member's report of a post or a comment. */
@Entity('flags')
@Check('flags_have_one_subject', '(post_id IS NULL) <> (comment_id IS NULL)')
@Index('flags_of_post', ['postId', 'reporterId'], { unique: true })
@Index('flags_of_comment', ['commentId', 'reporterId'], { unique: true })
export class FlagEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey('posts', { onDelete: 'CASCADE' })
  postId!: string | null;

  @Column('uuid', { nullable: true })
  @ForeignKey('comments', { onDelete: 'CASCADE' })
  commentId!: string | null;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index('flags_of_reporter')
  reporterId!: string;

  @Column('text')
  reason!: string;

  /** Staff restored the subject. The row stays, so that the same people cannot hide it again. */
  @Column('boolean', { default: false })
  overruled!: boolean;
}
