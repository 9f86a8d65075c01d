import {
  logRoutes,
  type ChangesQuery,
  type DeletionMarker,
  type Edit,
  type Expense,
  type LogChanges,
  type LogEntry,
  type OdometerEntry,
} from '@chageun/domain/contracts/log';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { acceptEdit, type EntryVersion } from '@chageun/domain/rules/sync';
import { refuse, type MemoryApi } from './api.ts';

/** Keeps no cursor: every pull gives the whole log, so a test can put entries straight into the table. */
class Entries<Entry extends LogEntry> {
  private readonly versions = new Map<string, EntryVersion>();

  constructor(
    private readonly rows: Map<string, Entry>,
    private readonly cars: Map<string, Vehicle>,
    private readonly now: () => Date,
  ) {}

  list(ownerId: string, { vehicleId }: ChangesQuery): LogChanges<Entry> {
    const items = [...this.rows.values()].filter(
      (entry) =>
        this.cars.get(entry.vehicleId)?.ownerId === ownerId &&
        entry.vehicleId === (vehicleId ?? entry.vehicleId),
    );
    return {
      items,
      deletedIds: [...this.versions.keys()].filter((id) => !this.rows.has(id)),
      cursor: '0',
      more: false,
    };
  }

  /** With no entry, it is a delete. */
  write(ownerId: string, id: string, edit: Edit, entry?: Entry): Entry | DeletionMarker {
    if (entry && this.cars.get(entry.vehicleId)?.ownerId !== ownerId) refuse('not_found');
    const { won, version } = acceptEdit(this.versions.get(id) ?? null, edit, this.now().toISOString());
    const { editedAt } = version;
    this.versions.set(id, version);
    if (won && entry) this.rows.set(id, { ...entry, editedAt });
    else if (won) this.rows.delete(id);
    return this.rows.get(id) ?? { id, deleted: true, editedAt };
  }
}

export function serve(api: MemoryApi, now = (): Date => new Date()): void {
  const expenses = new Entries(api.table<Expense>('expenses'), api.table('vehicles'), now);
  const readings = new Entries(api.table<OdometerEntry>('odometer'), api.table('vehicles'), now);
  api.on(logRoutes.listExpenses, ({ query }, caller) => expenses.list(caller.id, query));
  api.on(logRoutes.listOdometer, ({ query }, caller) => readings.list(caller.id, query));
  api.on(logRoutes.putExpense, ({ params: { id }, body }, caller) =>
    expenses.write(caller.id, id, body, { id, createdAt: body.editedAt, ...body }),
  );
  api.on(logRoutes.putOdometer, ({ params: { id }, body }, caller) =>
    readings.write(caller.id, id, body, { id, createdAt: body.editedAt, ...body }),
  );
  api.on(logRoutes.deleteExpense, ({ params, query }, caller) => expenses.write(caller.id, params.id, query));
  api.on(logRoutes.deleteOdometer, ({ params, query }, caller) =>
    readings.write(caller.id, params.id, query),
  );
}
