import { type InboxSummary, type Schedule, scheduleRoutes } from '@chageun/domain/contracts/bookings';
import type { InputOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { notFound } from '../common/api-error.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { ScheduleService } from './schedule.service.ts';

@Controller()
export class ScheduleController {
  constructor(private readonly schedule: ScheduleService) {}

  @Handles(scheduleRoutes.summary)
  summary(@Caller() caller: Account): Promise<InboxSummary> {
    return this.schedule.summary(shopOf(caller));
  }

  @Handles(scheduleRoutes.day)
  day(@Caller() caller: Account, @Input() { params }: InputOf<typeof scheduleRoutes.day>): Promise<Schedule> {
    return this.schedule.day(shopOf(caller), params.date);
  }

  @Handles(scheduleRoutes.setClosed)
  setClosed(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof scheduleRoutes.setClosed>,
  ): Promise<Schedule> {
    return this.schedule.setClosed(shopOf(caller), params.date, body.closed);
  }

  @Handles(scheduleRoutes.setBlocked)
  setBlocked(
    @Caller() caller: Account,
    @Input() { body }: InputOf<typeof scheduleRoutes.setBlocked>,
  ): Promise<Schedule> {
    return this.schedule.setBlocked(shopOf(caller), new Date(body.slotStart), body.blocked);
  }
}

function shopOf({ shopId }: Account): string {
  if (!shopId) throw notFound('shop');
  return shopId;
}
