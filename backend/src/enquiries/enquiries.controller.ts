import type { Page } from '@chageun/domain/contracts/common';
import { type Enquiry, enquiryRoutes, type EnquirySummary } from '@chageun/domain/contracts/enquiries';
import type { InputOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { EnquiriesService } from './enquiries.service.ts';

@Controller()
export class EnquiriesController {
  constructor(private readonly enquiries: EnquiriesService) {}

  @Handles(enquiryRoutes.create)
  create(
    @Caller() caller: Account,
    @Input() { body }: InputOf<typeof enquiryRoutes.create>,
  ): Promise<Enquiry> {
    return this.enquiries.create(caller, body);
  }

  @Handles(enquiryRoutes.list)
  list(
    @Caller() caller: Account,
    @Input() { query }: InputOf<typeof enquiryRoutes.list>,
  ): Promise<Page<EnquirySummary>> {
    return this.enquiries.list(caller, query.cursor);
  }

  @Handles(enquiryRoutes.unread)
  unread(@Caller() caller: Account): Promise<{ count: number }> {
    return this.enquiries.countUnread(caller);
  }

  @Handles(enquiryRoutes.get)
  get(@Caller() caller: Account, @Input() { params }: InputOf<typeof enquiryRoutes.get>): Promise<Enquiry> {
    return this.enquiries.open(caller, params.id);
  }

  @Handles(enquiryRoutes.reply)
  reply(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof enquiryRoutes.reply>,
  ): Promise<Enquiry> {
    return this.enquiries.reply(caller, params.id, body);
  }
}
