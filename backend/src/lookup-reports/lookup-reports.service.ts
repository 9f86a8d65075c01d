import type { CarSpecDraft } from '@chageun/domain/contracts/catalogue';
import type {
  LookupReport,
  ReportDraft,
  ReportFilter,
  ReportPage,
  ReportWithRecord,
} from '@chageun/domain/contracts/lookup-reports';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { CatalogueService } from '../catalogue/catalogue.service.ts';
import type { Account } from '../common/account.ts';
import { ApiError, notFound } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { type RateLimit, RateLimits } from '../common/rate-limits.ts';
import { isoInstant, selectPage, SqlValues } from '../database/select-page.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { LookupReportEntity } from './lookup-report.entity.ts';

const PHOTO_HOLDER = 'lookup-report';
const PAGE_SIZE = 30;
const REPORTS: RateLimit = { name: 'lookup reports', points: 20, seconds: 86_400 };

const COLUMNS = `
  report.id, report.sender_id AS "senderId", users.display_name AS "senderName", report.plate,
  report.returned_model AS "returnedModel", report.correct_model AS "correctModel", report.note,
  report.image_url AS "imageUrl", report.status, report.reason, ${isoInstant('report.created_at')} AS "createdAt"`;
const TABLES = 'lookup_reports report JOIN users ON users.id = report.sender_id';

const OUTCOME_TEXT = {
  fixed: {
    ko: '알려 주신 차량 정보를 바로잡았어요. 고마워요!',
    en: 'We corrected the car details that you reported. Thank you!',
  },
  rejected: {
    ko: '알려 주신 차량 정보를 검토했지만 바꾸지 않았어요. 이유를 확인해 보세요.',
    en: 'We reviewed your report and left the car details as they are. See why.',
  },
};

@Injectable()
export class LookupReportsService {
  constructor(
    private readonly database: DataSource,
    private readonly catalogue: CatalogueService,
    private readonly photos: PhotosService,
    private readonly notifications: NotificationsService,
    private readonly rateLimits: RateLimits,
    private readonly clock: Clock,
  ) {
    photos.showTo(PHOTO_HOLDER, (viewer) => Promise.resolve(viewer.role === 'engineer'));
  }

  async create(sender: Account, draft: ReportDraft): Promise<LookupReport> {
    await this.rateLimits.consume(REPORTS, sender.id);
    const { plate, correctModel, note, imageUrl = null } = draft;
    const returnedModel = draft.returnedModel ?? (await this.catalogue.findSpec(plate))?.model ?? '';
    return this.database.transaction(async (manager) => {
      const earlier = await manager.findOneBy(LookupReportEntity, {
        senderId: sender.id,
        plate,
        status: 'open',
      });
      if (earlier && earlier.imageUrl !== imageUrl)
        await this.photos.erase(manager, PHOTO_HOLDER, [earlier.id]);
      const [{ id }] = await manager.query<[{ id: string }]>(
        `INSERT INTO lookup_reports (sender_id, plate, returned_model, correct_model, note, image_url, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (sender_id, plate) WHERE status = 'open'
         DO UPDATE SET returned_model = $3, correct_model = $4, note = $5, image_url = $6
         RETURNING id`,
        [sender.id, plate, returnedModel, correctModel, note, imageUrl, this.clock.now()],
      );
      await this.photos.attach(manager, { kind: PHOTO_HOLDER, id }, sender.id, imageUrl ? [imageUrl] : []);
      return this.requireVisible(sender, id, manager);
    });
  }

  async list(caller: Account, { status, cursor }: ReportFilter): Promise<ReportPage> {
    const { manager } = this.database;
    const onlyOwn = caller.role !== 'engineer';
    const values = new SqlValues();
    const page = await selectPage<LookupReport>(manager, {
      columns: COLUMNS,
      from: TABLES,
      where: [
        onlyOwn && `report.sender_id = ${values.add(caller.id)}`,
        status === 'closed' ? `report.status <> 'open'` : status && `report.status = ${values.add(status)}`,
      ],
      values,
      orderBy: ['report.created_at', 'report.id'],
      oldestFirst: status === 'open',
      size: PAGE_SIZE,
      cursor,
    });
    const open = { status: 'open', ...(onlyOwn && { senderId: caller.id }) } as const;
    return { ...page, openCount: await manager.countBy(LookupReportEntity, open) };
  }

  async get(caller: Account, id: string): Promise<ReportWithRecord> {
    const report = await this.requireVisible(caller, id);
    await this.notifications.markSubjectRead(this.database.manager, caller.id, `/reports/${id}`);
    // Otherwise a report would be a way round the limit on lookups.
    const showsRecord = caller.role === 'engineer' || report.status === 'fixed';
    return { ...report, record: showsRecord ? await this.catalogue.findSpec(report.plate) : null };
  }

  async fix(engineer: Account, id: string, spec: CarSpecDraft): Promise<ReportWithRecord> {
    await this.database.transaction(async (manager) => {
      const { plate } = await this.close(manager, id, 'fixed', null);
      await this.catalogue.correctSpec(manager, plate, spec);
    });
    return this.get(engineer, id);
  }

  async reject(engineer: Account, id: string, reason: string): Promise<ReportWithRecord> {
    await this.database.transaction((manager) => this.close(manager, id, 'rejected', reason));
    return this.get(engineer, id);
  }

  private async close(
    manager: EntityManager,
    id: string,
    status: 'fixed' | 'rejected',
    reason: string | null,
  ): Promise<LookupReportEntity> {
    const report = await manager.findOne(LookupReportEntity, {
      where: { id },
      lock: { mode: 'pessimistic_write' },
    });
    if (!report) throw notFound('report');
    if (report.status !== 'open')
      throw new ApiError('report_closed', `The report is already ${report.status}`);
    await manager.update(LookupReportEntity, id, { status, reason, imageUrl: null });
    await this.photos.erase(manager, PHOTO_HOLDER, [id]);
    await this.notifications.notify(manager, {
      userId: report.senderId,
      kind: 'reports',
      link: `/reports/${id}`,
      text: OUTCOME_TEXT[status],
    });
    return report;
  }

  private async requireVisible(
    caller: Account,
    id: string,
    manager = this.database.manager,
  ): Promise<LookupReport> {
    const [report] = await manager.query<LookupReport[]>(
      `SELECT ${COLUMNS} FROM ${TABLES} WHERE report.id = $1`,
      [id],
    );
    if (!report || (caller.role !== 'engineer' && report.senderId !== caller.id)) throw notFound('report');
    return report;
  }
}
