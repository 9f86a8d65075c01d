import { Column, Entity, Index } from 'typeorm';
import { WritingColumns } from './writing-columns.ts';

@Entity('posts')
@Index('posts_feed', ['createdAt', 'id'])
@Index('posts_of_model', ['modelKey', 'createdAt', 'id'], { where: 'model_key IS NOT NULL' })
@Index('posts_of_unlisted_model', ['unlistedModel', 'createdAt', 'id'], {
  where: 'unlisted_model IS NOT NULL',
})
@Index('posts_of_author', ['authorId', 'createdAt', 'id'])
@Index('posts_flagged', ['flaggedAt', 'id'], { where: 'flagged_at IS NOT NULL' })
export class PostEntity extends WritingColumns {
  @Column('text')
  title!: string;

  @Column('text', { nullable: true })
  modelKey!: string | null;

  /** The name of a model that the catalogue does not list. */
  @Column('text', { nullable: true })
  unlistedModel!: string | null;

  @Column('text', { array: true, default: '{}' })
  images!: string[];

  @Column('text', { select: false })
  searchText!: string;

  @Column('integer', { array: true, select: false })
  @Index('posts_search', { type: 'gin' })
  searchGrams!: number[];
}
