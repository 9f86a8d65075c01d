import { LIMITS } from '@chageun/domain/contracts/limits';
import {
  isExpense,
  type ChangesQuery,
  type DeletionMarker,
  type Edit,
  type EntryKind,
  type Expense,
  type ExpenseWrite,
  type LogChanges,
  type LogEntry,
  type OdometerEntry,
  type OdometerWrite,
} from '@chageun/domain/contracts/log';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { findOdometerConflict, odometerTimeline } from '@chageun/domain/rules/odometer';
import { latestLogDate, stampAfter } from '@chageun/domain/rules/sync';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { ApiError, notFound } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { VehiclesService } from '../vehicles/vehicles.service.ts';
import {
  type EntryOfKind,
  selectEntries,
  selectLatestReading,
  selectReadingsAround,
} from './entry-queries.ts';
import { ExpenseEntity } from './expense.entity.ts';
import { announceCarRemoval, claimVersion, type EntryKey } from './log-versions.ts';
import { OdometerEntryEntity } from './odometer-entry.entity.ts';

type Winner<Kind extends EntryKind> = EntryOfKind[Kind] | DeletionMarker;
type Stamps = Pick<LogEntry, 'id' | 'createdAt' | 'editedAt'>;

const CHANGES_A_PAGE = 2_500;
const ENTITY = { expense: ExpenseEntity, odometer: OdometerEntryEntity };

/** Takes the devices' writes, the last edit winning, and tells each device what has changed. */
@Injectable()
export class LogSyncService {
  constructor(
    private readonly database: DataSource,
    private readonly vehicles: VehiclesService,
    private readonly photos: PhotosService,
    private readonly clock: Clock,
  ) {
    vehicles.beforeRemoval((manager, { ownerId, id }) => announceCarRemoval(manager, ownerId, id));
  }

  async changes<Kind extends EntryKind>(
    ownerId: string,
    kind: Kind,
    { vehicleId, since }: ChangesQuery,
  ): Promise<LogChanges<EntryOfKind[Kind]>> {
    if (vehicleId) await this.vehicles.requireOwned(ownerId, vehicleId);
    const after = Number(since ?? 0);
    const versions = await this.database.query<{ id: string; revision: string }[]>(
      `SELECT id, revision FROM log_versions
       WHERE owner_id = $1 AND kind = $2 AND revision > $3 AND ($4::uuid IS NULL OR $4 = ANY(vehicle_ids))
       ORDER BY revision LIMIT $5`,
      [ownerId, kind, after, vehicleId ?? null, CHANGES_A_PAGE + 1],
    );
    const page = versions.slice(0, CHANGES_A_PAGE);
    const ids = page.map(({ id }) => id);
    const entries =
      ids.length > 0 ? await selectEntries(this.database.manager, kind, 'id = ANY($1)', [ids]) : [];
    const items = entries.filter((entry) => entry.vehicleId === (vehicleId ?? entry.vehicleId));
    const present = new Set(items.map(({ id }) => id));
    return {
      items,
      deletedIds: ids.filter((id) => !present.has(id)),
      cursor: page.at(-1)?.revision ?? String(after),
      more: versions.length > page.length,
    };
  }

  putExpense(ownerId: string, id: string, write: ExpenseWrite): Promise<Expense | DeletionMarker> {
    const { queuedAt: _queuedAt, odometerConfirmed: _confirmed, ...fields } = write;
    return this.put({ ownerId, kind: 'expense', id }, write, async (stamps, manager) => {
      // An entry that waited offline for longer than its photo was kept is still saved.
      const holder = { kind: 'expense', id, vehicleId: write.vehicleId };
      const wanted = write.receiptImageUrl ? [write.receiptImageUrl] : [];
      const [receiptImageUrl = null] = await this.photos.attachAvailable(manager, holder, ownerId, wanted);
      return { ...fields, ...stamps, receiptImageUrl };
    });
  }

  putOdometer(ownerId: string, id: string, write: OdometerWrite): Promise<OdometerEntry | DeletionMarker> {
    const { vehicleId, date, km } = write;
    return this.put({ ownerId, kind: 'odometer', id }, write, (stamps) => ({
      vehicleId,
      date,
      km,
      ...stamps,
    }));
  }

  async remove<Kind extends EntryKind>(key: EntryKey & { kind: Kind }, edit: Edit): Promise<Winner<Kind>> {
    const winner = await this.database.transaction(async (manager) => {
      const { won, version } = await claimVersion(manager, key, edit, this.clock.now());
      if (won) {
        await manager.delete(ENTITY[key.kind], key.id);
        await this.photos.release(manager, key);
      }
      return version.vehicleIds.length > 0 ? ((await find(manager, key)) ?? markerOf(version)) : null;
    });
    // The marker stays even so, because the write that this delete overtook may still arrive.
    if (!winner) throw notFound('entry');
    return winner;
  }

  private put<Kind extends EntryKind>(
    key: EntryKey & { kind: Kind },
    write: ExpenseWrite | OdometerWrite,
    build: (stamps: Stamps, manager: EntityManager) => EntryOfKind[Kind] | Promise<EntryOfKind[Kind]>,
  ): Promise<Winner<Kind>> {
    return this.database.transaction(async (manager) => {
      // The car is locked before the counter, as when it is deleted, so that the two cannot deadlock.
      await manager.query('SELECT FROM vehicles WHERE id = $1 AND owner_id = $2 FOR KEY SHARE', [
        write.vehicleId,
        key.ownerId,
      ]);
      const vehicle = await this.vehicles.requireOwned(key.ownerId, write.vehicleId, manager);
      const now = this.clock.now();
      const { won, version } = await claimVersion(manager, key, write, now);
      const saved = await find(manager, key);
      if (!won) return saved ?? markerOf(version);

      const createdAt = saved?.createdAt ?? write.createdAt ?? (await lastOfDay(manager, write, now));
      const entry = await build({ id: key.id, createdAt, editedAt: version.editedAt.toISOString() }, manager);
      const before = saved?.vehicleId === vehicle.id ? saved : undefined;
      refuseImpossible(entry, before, vehicle, now);
      // A log holds no more entries than its owner has made writes, so most need no counting.
      if (!before && Number(version.revision) > LIMITS.logEntriesPerCar)
        await refuseWhenFull(manager, vehicle.id);
      if (!write.odometerConfirmed) await refuseDecrease(manager, entry, vehicle);
      await manager.upsert(ENTITY[key.kind], { ...entry }, ['id']);
      return entry;
    });
  }
}

async function find<Kind extends EntryKind>(
  manager: EntityManager,
  { kind, id }: { kind: Kind; id: string },
): Promise<EntryOfKind[Kind] | undefined> {
  return (await selectEntries(manager, kind, 'id = $1', [id]))[0];
}

async function lastOfDay(
  manager: EntityManager,
  { vehicleId, date }: Pick<LogEntry, 'vehicleId' | 'date'>,
  now: Date,
): Promise<string> {
  const [latest] = await selectLatestReading(manager, vehicleId, date);
  return stampAfter(latest?.date === date ? latest.createdAt : undefined, now.getTime());
}

function markerOf({ id, editedAt }: { id: string; editedAt: Date }): DeletionMarker {
  return { id, deleted: true, editedAt: editedAt.toISOString() };
}

function isFuel(entry: LogEntry | undefined): boolean {
  return entry !== undefined && isExpense(entry) && entry.category === 'fuel';
}

function refuseImpossible(entry: LogEntry, before: LogEntry | undefined, vehicle: Vehicle, now: Date): void {
  if (entry.date > latestLogDate(now)) {
    throw new ApiError('future_date', 'The date is in the future', { fields: { date: 'In the future' } });
  }
  if (vehicle.fuelType === 'electric' && isFuel(entry) && !isFuel(before)) {
    throw new ApiError('fuel_on_electric_car', 'An electric car cannot log fuel');
  }
}

async function refuseWhenFull(manager: EntityManager, vehicleId: string): Promise<void> {
  const held =
    (await manager.countBy(ExpenseEntity, { vehicleId })) +
    (await manager.countBy(OdometerEntryEntity, { vehicleId }));
  if (held >= LIMITS.logEntriesPerCar) {
    throw new ApiError('log_full', `A car's log holds at most ${LIMITS.logEntriesPerCar} entries`);
  }
}

async function refuseDecrease(manager: EntityManager, entry: LogEntry, vehicle: Vehicle): Promise<void> {
  const km = isExpense(entry) ? entry.odometerKm : entry.km;
  if (km === null) return;
  const timeline = odometerTimeline(vehicle, [], await selectReadingsAround(manager, entry));
  const conflict = findOdometerConflict(timeline, { ...entry, km });
  if (!conflict) return;
  const { side, neighbour } = conflict;
  const comparison = `${km} km is ${side === 'earlier' ? 'below' : 'above'} the ${neighbour.km} km of ${neighbour.date}`;
  throw new ApiError('odometer_decrease', `${comparison}. Send odometerConfirmed to keep it`);
}
