import type { Page } from '@chageun/domain/contracts/common';
import type { FeedFilter, Post } from '@chageun/domain/contracts/community';
import { searchGrams, searchTerms } from '@chageun/domain/rules/word-search';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { CatalogueService } from '../catalogue/catalogue.service.ts';
import { notFound } from '../common/api-error.ts';
import { selectPage, SqlValues } from '../database/select-page.ts';
import { seenBy, writingFrom } from './writing-columns.ts';

const PAGE_SIZE = 20;
const TABLES = 'posts LEFT JOIN models ON models.key = posts.model_key';
const NEWEST_POSTS = 'posts.created_at >= (SELECT created_at FROM posts ORDER BY 1 DESC OFFSET 3000 LIMIT 1)';

function postFor(viewer: string): string {
  const comments = `FROM comments WHERE post_id = posts.id AND ${seenBy('comments', viewer)}`;
  return `${writingFrom('posts')}, posts.title, posts.images, posts.model_key AS "modelKey",
    coalesce(models.name, posts.unlisted_model) AS model, models.name_en AS "modelEn",
    (SELECT count(*)::integer ${comments}) AS "commentCount",
    (SELECT coalesce(bool_or(is_solution), false) ${comments}) AS solved`;
}

/** Reads posts as one member sees them. */
@Injectable()
export class FeedService {
  constructor(
    private readonly database: DataSource,
    private readonly catalogue: CatalogueService,
  ) {}

  async page(viewerId: string, { model, search, author }: FeedFilter, cursor?: string): Promise<Page<Post>> {
    const listed = model && (await this.catalogue.findModel(model));
    const terms = searchTerms(search ?? '');
    const among = (candidates: (values: SqlValues) => string): Promise<Page<Post>> => {
      const values = new SqlValues();
      const viewer = values.add(viewerId);
      return selectPage<Post>(this.database.manager, {
        columns: postFor(viewer),
        from: TABLES,
        where: [
          candidates(values),
          seenBy('posts', viewer),
          author && `posts.author_id = ${viewer}`,
          listed
            ? `posts.model_key = ${values.add(listed.key)}`
            : model && `posts.unlisted_model = ${values.add(model)}`,
          ...terms.map((term) => `strpos(posts.search_text, ${values.add(term)}) > 0`),
        ],
        values,
        orderBy: ['posts.created_at', 'posts.id'],
        size: PAGE_SIZE,
        cursor,
      });
    };
    if (!search) return among(() => 'true');
    if (terms.length === 0) return { items: [], nextCursor: null };
    // A common word fills its page from the newest posts, where the index would fetch and sort every match.
    const newest = await among(() => NEWEST_POSTS);
    return newest.nextCursor
      ? newest
      : among((values) => `posts.search_grams @> ${values.add(terms.flatMap(searchGrams))}`);
  }

  async find(viewerId: string, id: string, manager = this.database.manager): Promise<Post | undefined> {
    const [post] = await manager.query<Post[]>(
      `SELECT ${postFor('$1')} FROM ${TABLES} WHERE posts.id = $2 AND ${seenBy('posts', '$1')}`,
      [viewerId, id],
    );
    return post;
  }

  async require(viewerId: string, id: string, manager = this.database.manager): Promise<Post> {
    const post = await this.find(viewerId, id, manager);
    if (!post) throw notFound('post');
    return post;
  }
}
