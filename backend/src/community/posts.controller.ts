import type { Page } from '@chageun/domain/contracts/common';
import { type Post, postRoutes } from '@chageun/domain/contracts/community';
import type { InputOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { FeedService } from './feed.service.ts';
import { PostsService } from './posts.service.ts';

@Controller()
export class PostsController {
  constructor(
    private readonly feed: FeedService,
    private readonly posts: PostsService,
  ) {}

  @Handles(postRoutes.list)
  list(@Caller() caller: Account, @Input() { query }: InputOf<typeof postRoutes.list>): Promise<Page<Post>> {
    return this.feed.page(caller.id, query, query.cursor);
  }

  @Handles(postRoutes.create)
  create(@Caller() caller: Account, @Input() { body }: InputOf<typeof postRoutes.create>): Promise<Post> {
    return this.posts.create(caller.id, body);
  }

  @Handles(postRoutes.get)
  get(@Caller() caller: Account, @Input() { params }: InputOf<typeof postRoutes.get>): Promise<Post> {
    return this.feed.require(caller.id, params.id);
  }

  @Handles(postRoutes.update)
  update(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof postRoutes.update>,
  ): Promise<Post> {
    return this.posts.update(caller.id, params.id, body);
  }

  @Handles(postRoutes.remove)
  remove(@Caller() caller: Account, @Input() { params }: InputOf<typeof postRoutes.remove>): Promise<void> {
    return this.posts.remove(caller.id, params.id);
  }
}
