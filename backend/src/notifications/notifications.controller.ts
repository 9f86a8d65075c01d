import type { Page } from '@chageun/domain/contracts/common';
import {
  type Notification,
  type NotificationPreferences,
  notificationRoutes as routes,
} from '@chageun/domain/contracts/notifications';
import type { InputOf, ResponseOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { NotificationsService } from './notifications.service.ts';
import { PushOutbox } from './push-outbox.service.ts';

@Controller()
export class NotificationsController {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly outbox: PushOutbox,
  ) {}

  @Handles(routes.list)
  list(
    @Caller() caller: Account,
    @Input() { query }: InputOf<typeof routes.list>,
  ): Promise<Page<Notification>> {
    return this.notifications.list(caller, query.cursor);
  }

  @Handles(routes.unread)
  async unread(@Caller() caller: Account): Promise<ResponseOf<typeof routes.unread>> {
    return { count: await this.notifications.countUnread(caller.id) };
  }

  @Handles(routes.markRead)
  markRead(@Caller() caller: Account, @Input() { body }: InputOf<typeof routes.markRead>): Promise<void> {
    return this.notifications.markRead(caller.id, body.id);
  }

  @Handles(routes.preferences)
  preferences(@Caller() caller: Account): Promise<NotificationPreferences> {
    return this.notifications.preferences(caller.id);
  }

  @Handles(routes.setPreference)
  setPreference(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof routes.setPreference>,
  ): Promise<NotificationPreferences> {
    return this.notifications.setPreference(caller.id, params.kind, body.enabled);
  }

  @Handles(routes.registerDevice)
  registerDevice(
    @Caller() caller: Account,
    @Input() { body }: InputOf<typeof routes.registerDevice>,
  ): Promise<void> {
    return this.outbox.register(caller, body.token);
  }
}
