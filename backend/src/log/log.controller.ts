import {
  type DeletionMarker,
  type Expense,
  type LogChanges,
  logRoutes,
  type OdometerEntry,
} from '@chageun/domain/contracts/log';
import type { InputOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { LogSyncService } from './log-sync.service.ts';

@Controller()
export class LogController {
  constructor(private readonly log: LogSyncService) {}

  @Handles(logRoutes.listExpenses)
  listExpenses(
    @Caller() caller: Account,
    @Input() { query }: InputOf<typeof logRoutes.listExpenses>,
  ): Promise<LogChanges<Expense>> {
    return this.log.changes(caller.id, 'expense', query);
  }

  @Handles(logRoutes.putExpense)
  putExpense(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof logRoutes.putExpense>,
  ): Promise<Expense | DeletionMarker> {
    return this.log.putExpense(caller.id, params.id, body);
  }

  @Handles(logRoutes.deleteExpense)
  deleteExpense(
    @Caller() caller: Account,
    @Input() { params, query }: InputOf<typeof logRoutes.deleteExpense>,
  ): Promise<Expense | DeletionMarker> {
    return this.log.remove({ ownerId: caller.id, kind: 'expense', id: params.id }, query);
  }

  @Handles(logRoutes.listOdometer)
  listOdometer(
    @Caller() caller: Account,
    @Input() { query }: InputOf<typeof logRoutes.listOdometer>,
  ): Promise<LogChanges<OdometerEntry>> {
    return this.log.changes(caller.id, 'odometer', query);
  }

  @Handles(logRoutes.putOdometer)
  putOdometer(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof logRoutes.putOdometer>,
  ): Promise<OdometerEntry | DeletionMarker> {
    return this.log.putOdometer(caller.id, params.id, body);
  }

  @Handles(logRoutes.deleteOdometer)
  deleteOdometer(
    @Caller() caller: Account,
    @Input() { params, query }: InputOf<typeof logRoutes.deleteOdometer>,
  ): Promise<OdometerEntry | DeletionMarker> {
    return this.log.remove({ ownerId: caller.id, kind: 'odometer', id: params.id }, query);
  }
}
