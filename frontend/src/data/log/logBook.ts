import {
  expenseSchema,
  expenseWriteSchema,
  isExpense,
  odometerEntrySchema,
  type Expense,
  type ExpenseDraft,
  type LogEntry,
  type OdometerDraft,
  type OdometerEntry,
} from '@chageun/domain/contracts/log';
import { compareText, during } from '@chageun/domain/rules/dated';
import { stampAfter } from '@chageun/domain/rules/sync';
import type { KeyValueStore } from '../../device/storage.types';
import { RequestFailure } from '../failure';
import { CarIndex, NO_ENTRIES, type CarEntries } from './carIndex';
import { fetchChanges, sendWrite, type Transport } from './logRequests';
import { Outbox, type UnsentWrite } from './outbox';
import { Replica } from './replica';

export interface LogSnapshot {
  /** The device's storage has been read. */
  loaded: boolean;
  /** The whole log has been fetched at least once, so totals can be trusted. */
  complete: boolean;
  /** The server's entries with the unsent writes laid over them. */
  cars: ReadonlyMap<string, CarEntries>;
  unsent: ReadonlyMap<string, UnsentWrite>;
  /** Why the last sync did not finish. */
  failure: Error | null;
}

export interface LogBookPorts {
  storage: KeyValueStore;
  call: Transport;
  /** The device's time, corrected by the last known offset. */
  serverNowMs: () => number;
  newId: () => string;
  onChange: (snapshot: LogSnapshot) => void;
}

type Stamps = Pick<LogEntry, 'id' | 'createdAt' | 'editedAt'>;

function readingOf(entry: LogEntry): string {
  return [entry.vehicleId, entry.date, isExpense(entry) ? entry.odometerKm : entry.km].join();
}

/** One account's log on one device: saved at once, and sent when the server can be reached. */
export class LogBook {
  private readonly replica: Replica;
  private readonly outbox: Outbox;
  private readonly index = new CarIndex();
  private loading: Promise<void> | null = null;
  private loaded = false;
  private failure: Error | null = null;
  private running: Promise<void> = Promise.resolve();
  private waiting: Promise<void> | null = null;

  constructor(private readonly ports: LogBookPorts) {
    this.replica = new Replica(ports.storage);
    this.outbox = new Outbox(ports.storage);
  }

  async find(id: string): Promise<LogEntry | undefined> {
    await this.load();
    return this.index.get(id);
  }

  /** Every write resolves once it is on disk. */
  saveExpense(draft: ExpenseDraft, odometerConfirmed = false): Promise<Expense> {
    return this.write(draft, { odometerConfirmed }, (stamps) =>
      expenseSchema.parse({
        ...expenseWriteSchema.parse({ ...draft, ...stamps, serviceItemId: null }),
        ...stamps,
      }),
    );
  }

  saveReading(draft: OdometerDraft, odometerConfirmed = false): Promise<OdometerEntry> {
    return this.write(draft, { odometerConfirmed }, (stamps) =>
      odometerEntrySchema.parse({ ...draft, ...stamps }),
    );
  }

  /** Gives what `restore` takes. */
  remove(entry: LogEntry): Promise<LogEntry> {
    return this.write(entry, { deleted: true }, ({ editedAt }) => ({ ...entry, editedAt }));
  }

  restore(removed: LogEntry): Promise<LogEntry> {
    return this.write(removed, { odometerConfirmed: true }, ({ editedAt }) => ({
      ...removed,
      editedAt: stampAfter(removed.editedAt, Date.parse(editedAt)),
    }));
  }

  /** Queues a refused write again. */
  async resend(id: string, odometerConfirmed: boolean): Promise<void> {
    await this.outbox.change(
      id,
      (queued) =>
        queued && {
          ...queued,
          refusal: null,
          odometerConfirmed: odometerConfirmed || queued.odometerConfirmed,
        },
    );
    this.publish([id]);
  }

  /** Gives up a refused write, which leaves the server's version if there is one. */
  async discard(id: string): Promise<void> {
    await this.outbox.change(id, (queued) => (queued?.refusal ? undefined : queued));
    this.publish([id]);
  }

  /** Runs after the sync in progress, if any. It never rejects: the snapshot holds the failure. */
  sync(): Promise<void> {
    this.waiting ??= this.running.then(async () => {
      this.waiting = null;
      this.failure = await this.exchange().catch((error: unknown) => error as Error);
      this.publish([]);
    });
    this.running = this.waiting;
    return this.running;
  }

  private load(): Promise<void> {
    this.loading ??= (async () => {
      try {
        await this.outbox.load();
        await this.replica.load();
      } catch (error) {
        this.loading = null;
        throw error;
      }
      this.loaded = true;
      this.publish([...this.replica.ids(), ...this.outbox.writes.keys()]);
    })();
    return this.loading;
  }

  private async write<Entry extends LogEntry>(
    { id = this.ports.newId(), vehicleId, date }: Pick<OdometerDraft, 'id' | 'vehicleId' | 'date'>,
    { deleted = false, odometerConfirmed = false }: Partial<UnsentWrite>,
    stamped: (stamps: Stamps) => Entry,
  ): Promise<Entry> {
    await this.load();
    const written = await this.outbox.change(id, (queued) => {
      const saved = this.replica.get(id);
      const edited = queued && queued.entry.editedAt > (saved?.editedAt ?? '') ? queued.entry : saved;
      const editedAt = stampAfter(edited?.editedAt, this.ports.serverNowMs());
      const entry = stamped({
        id,
        editedAt,
        createdAt: edited?.createdAt ?? this.lastOfDay(vehicleId, date),
      });
      const stillConfirmed =
        queued?.odometerConfirmed === true && readingOf(queued.entry) === readingOf(entry);
      return {
        entry,
        deleted,
        odometerConfirmed: odometerConfirmed || stillConfirmed,
        queuedAt: queued?.queuedAt ?? entry.editedAt,
        refusal: null,
      };
    });
    this.publish([id]);
    return written.entry;
  }

  /** A new entry comes last in its day, whatever the clocks of the devices that added the others. */
  private lastOfDay(vehicleId: string, date: string): string {
    const { expenses, readings } = this.index.cars.get(vehicleId) ?? NO_ENTRIES;
    const day = { start: date, end: date };
    const stamps = [...during(expenses, day), ...during(readings, day)].map(({ createdAt }) => createdAt);
    return stampAfter(stamps.sort().at(-1), this.ports.serverNowMs());
  }

  /** Gives the fault of a write that the server broke on, which must not hold up the rest. */
  private async exchange(): Promise<RequestFailure | null> {
    await this.load();
    const waiting = [...this.outbox.writes.values()].filter(({ refusal }) => !refusal);
    let fault: RequestFailure | null = null;
    for (const write of waiting.sort((a, b) => compareText(a.queuedAt, b.queuedAt))) {
      try {
        await this.push(write);
      } catch (error) {
        if (!(error instanceof RequestFailure)) throw error;
        if (error.code === 'internal') fault = error;
        else if (error.temporary || error.status === 401) throw error;
        else await this.settle(write, { ...write, refusal: error.code });
      }
    }
    await this.pull();
    return fault;
  }

  private async push(write: UnsentWrite): Promise<void> {
    this.replica.set(write.entry.id, await sendWrite(this.ports.call, write));
    await this.replica.save();
    await this.settle(write, undefined);
  }

  private async settle(sent: UnsentWrite, outcome: UnsentWrite | undefined): Promise<void> {
    await this.outbox.change(sent.entry.id, (queued) => (queued === sent ? outcome : queued));
    this.publish([sent.entry.id]);
  }

  private async pull(): Promise<void> {
    const cursors = { expense: '0', odometer: '0', ...this.replica.cursors };
    const changes = new Map<string, LogEntry | null>();
    await Promise.all(
      (['expense', 'odometer'] as const).map(async (kind) => {
        for (let more = true; more;) {
          const page = await fetchChanges(this.ports.call, kind, cursors[kind]);
          for (const entry of page.items) changes.set(entry.id, entry);
          for (const id of page.deletedIds) changes.set(id, null);
          cursors[kind] = page.cursor;
          more = page.more;
        }
      }),
    );
    // All pages land together, so that no total ever covers only some of them.
    const changed = [...changes].filter(([id, entry]) => this.replica.set(id, entry));
    this.replica.cursors = cursors;
    this.publish(changed.map(([id]) => id));
    await this.replica.save();
  }

  private publish(changedIds: string[]): void {
    const unsent = this.outbox.writes;
    this.index.update(changedIds, (id) => {
      const write = unsent.get(id);
      if (!write) return this.replica.get(id);
      return write.deleted ? undefined : write.entry;
    });
    const { loaded, failure } = this;
    this.ports.onChange({
      loaded,
      complete: this.replica.cursors !== null,
      cars: this.index.cars,
      unsent,
      failure,
    });
  }
}
