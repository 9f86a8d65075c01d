import { Column, Entity, ForeignKey, Index } from 'typeorm';
import { WritingColumns } from './writing-columns.ts';

@Entity('comments')
@Index('comments_of_post', ['postId', 'createdAt', 'id'])
@Index('comments_of_author', ['authorId'])
@Index('comments_one_solution', ['postId'], { unique: true, where: 'is_solution' })
@Index('comments_flagged', ['flaggedAt', 'id'], { where: 'flagged_at IS NOT NULL' })
export class CommentEntity extends WritingColumns {
  @Column('uuid')
  @ForeignKey('posts', { onDelete: 'CASCADE' })
  postId!: string;

  @Column('boolean', { default: false })
  isSolution!: boolean;
}
