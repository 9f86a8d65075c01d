import type { LogEntry } from '@chageun/domain/contracts/log';
import type { KeyValueStore } from '../../device/storage.types';
import type { FailureCode } from '../failure';

/** The last write to an entry that the server has not taken yet. */
export interface UnsentWrite {
  /** Its `editedAt` is the write's stamp. */
  entry: LogEntry;
  deleted: boolean;
  odometerConfirmed: boolean;
  /** The stamp of the first unsent write that this one replaces, or its own. */
  queuedAt: string;
  /** Set once the server has refused it. It then waits for the owner. */
  refusal: FailureCode | null;
}

const KEY_PREFIX = 'log/unsent/';

/** One storage key for each entry, so that a write is small and cannot damage another. */
export class Outbox {
  writes: ReadonlyMap<string, UnsentWrite> = new Map();
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: KeyValueStore) {}

  async load(): Promise<void> {
    const keys = (await this.storage.keys()).filter((key) => key.startsWith(KEY_PREFIX));
    const texts = await Promise.all(keys.map((key) => this.storage.getItem(key)));
    const writes = texts.flatMap((text) => (text ? [JSON.parse(text) as UnsentWrite] : []));
    this.writes = new Map(writes.map((write) => [write.entry.id, write]));
  }

  /** Changes take turns and reach the disk before memory, so a reply never removes an edit made meanwhile. */
  change<Next extends UnsentWrite | undefined>(
    id: string,
    decide: (queued: UnsentWrite | undefined) => Next,
  ): Promise<Next> {
    const changed = this.lastChange.then(async () => {
      const queued = this.writes.get(id);
      const next = decide(queued);
      if (next === queued) return next;
      const writes = new Map(this.writes);
      const key = KEY_PREFIX + id;
      if (next) {
        await this.storage.setItem(key, JSON.stringify(next));
        writes.set(id, next);
      } else {
        // Another browser tab may have queued a later edit under this key.
        if ((await this.storage.getItem(key)) === JSON.stringify(queued)) await this.storage.removeItem(key);
        writes.delete(id);
      }
      this.writes = writes;
      return next;
    });
    this.lastChange = changed.catch(() => undefined);
    return changed;
  }
}
