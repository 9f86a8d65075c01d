import type { Edit } from '../contracts/log.ts';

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

/** The server's side of last-write-wins: the version to store, or null when the write has lost or is a replay. */
export function acceptEdit(
  stored: EntryVersion | undefined,
  { editedAt, queuedAt = editedAt }: Edit,
  now: string,
): EntryVersion | null {
  const cappedEdits = stored?.cappedEdits ?? [];
  if (stored && editedAt <= stored.editedAt) return null;
  if (cappedEdits.some((capped) => capped.queuedAt === queuedAt && editedAt <= capped.editedAt)) return null;
  if (editedAt <= now) return { editedAt, cappedEdits };
  return {
    // Another server's clock may be ahead of ours, and a stamp must never go back.
    editedAt: stored && stored.editedAt > now ? stored.editedAt : now,
    cappedEdits: [...cappedEdits, { queuedAt, editedAt }].slice(-CAPPED_EDITS_KEPT),
  };
}
