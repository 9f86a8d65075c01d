import type { EntryKind, LogEntry } from '@chageun/domain/contracts/log';
import type { KeyValueStore } from '../../device/storage.types';

export type Cursors = Record<EntryKind, string>;

const CURSORS_KEY = 'log/cursors';
const SHARD_PREFIX = 'log/shard/';

// Android reads about 2 MB a key. Spread over this many, 50,000 entries take under 0.5 MB each.
const SHARDS = 64;

function shardKeyOf(id: string): string {
  return `${SHARD_PREFIX}${parseInt(id.slice(-2), 16) % SHARDS}`;
}

/** The device's copy of what the server holds. Changes stay in memory until `save`. */
export class Replica {
  /** Null until the whole log has been fetched once. */
  cursors: Cursors | null = null;
  private savedCursors = 'null';
  private readonly shards = new Map<string, Map<string, LogEntry>>();
  private readonly unsaved = new Set<string>();

  constructor(private readonly storage: KeyValueStore) {}

  async load(): Promise<void> {
    this.savedCursors = (await this.storage.getItem(CURSORS_KEY)) ?? 'null';
    const keys = (await this.storage.keys()).filter((key) => key.startsWith(SHARD_PREFIX));
    try {
      const texts = await Promise.all(keys.map((key) => this.storage.getItem(key)));
      keys.forEach((key, index) => {
        const entries = JSON.parse(texts[index] ?? '[]') as LogEntry[];
        this.shards.set(key, new Map(entries.map((entry) => [entry.id, entry])));
      });
      this.cursors = JSON.parse(this.savedCursors) as Cursors | null;
    } catch {
      // With no cursors, the next sync replaces an unreadable copy from the start.
      this.shards.clear();
      this.savedCursors = 'null';
      for (const key of [CURSORS_KEY, ...keys]) await this.storage.removeItem(key);
    }
  }

  get(id: string): LogEntry | undefined {
    return this.shards.get(shardKeyOf(id))?.get(id);
  }

  ids(): string[] {
    return [...this.shards.values()].flatMap((shard) => [...shard.keys()]);
  }

  /** Null removes the entry. Says whether anything changed. */
  set(id: string, entry: LogEntry | null): boolean {
    const known = this.get(id);
    if (known ? JSON.stringify(known) === JSON.stringify(entry) : !entry) return false;
    const key = shardKeyOf(id);
    const shard = this.shards.get(key) ?? new Map<string, LogEntry>();
    if (entry) shard.set(id, entry);
    else shard.delete(id);
    this.shards.set(key, shard);
    this.unsaved.add(key);
    return true;
  }

  /** The cursors go last, so that whatever a crash leaves unwritten is fetched again. */
  async save(): Promise<void> {
    await Promise.all(
      [...this.unsaved].map((key) =>
        this.storage.setItem(key, JSON.stringify([...(this.shards.get(key)?.values() ?? [])])),
      ),
    );
    this.unsaved.clear();
    const cursors = JSON.stringify(this.cursors);
    if (cursors !== this.savedCursors) await this.storage.setItem(CURSORS_KEY, cursors);
    this.savedCursors = cursors;
  }
}
