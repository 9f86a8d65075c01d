import type { Edit } from '../contracts/log.ts';
import { addDays, seoulDate } from './seoul-time.ts';

/** What the server keeps of an entry's last write, also after a delete. */
export interface EntryVersion {
  editedAt: string;
  /** Accepted writes that were stamped in the future. Their retries would otherwise look new each time. */
  cappedEdits: Required<Edit>[];
}

const CAPPED_EDITS_KEPT = 20;

/** The device's side: now by the server's clock, and always later than the version being edited. */
export function stampAfter(previous: string | undefined, serverNowMs: number): string {
  return new Date(Math.max(serverNowMs, previous ? Date.parse(previous) + 1 : 0)).toISOString();
}

/** The server's side of last-write-wins. A write that has lost, or is a replay, leaves the version as it was. */
export function acceptEdit(
  stored: EntryVersion | null,
  { editedAt, queuedAt = editedAt }: Edit,
  now: string,
): { won: boolean; version: EntryVersion } {
  const cappedEdits = stored?.cappedEdits ?? [];
  const replayed = cappedEdits.some((capped) => capped.queuedAt === queuedAt && editedAt <= capped.editedAt);
  if (stored && (replayed || editedAt <= stored.editedAt)) return { won: false, version: stored };
  if (editedAt <= now) return { won: true, version: { editedAt, cappedEdits } };
  const version = {
    // Another server's clock may be ahead of ours, and a stamp must never go back.
    editedAt: stored && stored.editedAt > now ? stored.editedAt : now,
    cappedEdits: [...cappedEdits, { queuedAt, editedAt }].slice(-CAPPED_EDITS_KEPT),
  };
  return { won: true, version };
}

/** The server allows a day's slack, for a phone whose today is ahead of Seoul's. */
export function latestLogDate(now: Date): string {
  return addDays(seoulDate(now), 1);
}
