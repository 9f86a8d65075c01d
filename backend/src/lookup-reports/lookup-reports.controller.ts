import {
  type LookupReport,
  lookupReportRoutes as routes,
  type ReportPage,
  type ReportWithRecord,
} from '@chageun/domain/contracts/lookup-reports';
import type { InputOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { LookupReportsService } from './lookup-reports.service.ts';

@Controller()
export class LookupReportsController {
  constructor(private readonly reports: LookupReportsService) {}

  @Handles(routes.create)
  create(@Caller() caller: Account, @Input() { body }: InputOf<typeof routes.create>): Promise<LookupReport> {
    return this.reports.create(caller, body);
  }

  @Handles(routes.list)
  list(@Caller() caller: Account, @Input() { query }: InputOf<typeof routes.list>): Promise<ReportPage> {
    return this.reports.list(caller, query);
  }

  @Handles(routes.get)
  get(@Caller() caller: Account, @Input() { params }: InputOf<typeof routes.get>): Promise<ReportWithRecord> {
    return this.reports.get(caller, params.id);
  }

  @Handles(routes.fix)
  fix(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof routes.fix>,
  ): Promise<ReportWithRecord> {
    return this.reports.fix(caller, params.id, body);
  }

  @Handles(routes.reject)
  reject(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof routes.reject>,
  ): Promise<ReportWithRecord> {
    return this.reports.reject(caller, params.id, body.reason);
  }
}
