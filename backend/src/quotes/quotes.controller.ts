import { type Quote, type QuotePage, quoteRoutes, type ScannedQuote } from '@chageun/domain/contracts/quotes';
import type { InputOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { UploadedImage } from '../common/uploaded-image.ts';
import { QuotesService } from './quotes.service.ts';

@Controller()
export class QuotesController {
  constructor(private readonly quotes: QuotesService) {}

  @Handles(quoteRoutes.readPhoto)
  readPhoto(@Caller() caller: Account, @UploadedImage() image: Buffer): Promise<ScannedQuote> {
    return this.quotes.readPhoto(caller, image);
  }

  @Handles(quoteRoutes.create)
  create(@Caller() caller: Account, @Input() { body }: InputOf<typeof quoteRoutes.create>): Promise<Quote> {
    return this.quotes.create(caller, body);
  }

  @Handles(quoteRoutes.list)
  list(@Caller() caller: Account, @Input() { query }: InputOf<typeof quoteRoutes.list>): Promise<QuotePage> {
    return this.quotes.list(caller, query);
  }

  @Handles(quoteRoutes.get)
  get(@Caller() caller: Account, @Input() { params }: InputOf<typeof quoteRoutes.get>): Promise<Quote> {
    return this.quotes.get(caller, params.id);
  }

  @Handles(quoteRoutes.review)
  review(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof quoteRoutes.review>,
  ): Promise<Quote> {
    return this.quotes.review(caller, params.id, body);
  }

  @Handles(quoteRoutes.remove)
  remove(@Caller() caller: Account, @Input() { params }: InputOf<typeof quoteRoutes.remove>): Promise<void> {
    return this.quotes.remove(caller, params.id);
  }
}
