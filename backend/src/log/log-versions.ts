import type { Edit, EntryKind } from '@chageun/domain/contracts/log';
import { acceptEdit } from '@chageun/domain/rules/sync';
import { ArrayContains, type EntityManager } from 'typeorm';
import { notFound } from '../common/api-error.ts';
import { LogVersionEntity } from './log-version.entity.ts';

export interface EntryKey {
  ownerId: string;
  kind: EntryKind;
  id: string;
}

interface Outcome {
  /** False for a write that is older than the stored one, or a replay of it. */
  won: boolean;
  version: LogVersionEntity;
}

/** Gives the counter's new value. The owner's other writes wait until this transaction ends. */
async function raiseCounter(manager: EntityManager, ownerId: string, by: number): Promise<string> {
  const [{ revision }] = await manager.query<[{ revision: string }]>(
    `INSERT INTO log_counters (owner_id, revision) VALUES ($1, $2)
     ON CONFLICT (owner_id) DO UPDATE SET revision = log_counters.revision + $2 RETURNING revision`,
    [ownerId, by],
  );
  return revision;
}

/** Decides a write by its edit time, and records it when it wins. A delete has no `vehicleId`. */
export async function claimVersion(
  manager: EntityManager,
  key: EntryKey,
  edit: Edit & { vehicleId?: string },
  now: Date,
): Promise<Outcome> {
  const revision = await raiseCounter(manager, key.ownerId, 1);
  const stored = await manager.findOneBy(LogVersionEntity, { id: key.id });
  if (stored && (stored.ownerId !== key.ownerId || stored.kind !== key.kind)) throw notFound('entry');

  const accepted = acceptEdit(
    stored && { ...stored, editedAt: stored.editedAt.toISOString() },
    edit,
    now.toISOString(),
  );
  if (stored && !accepted.won) return { won: false, version: stored };

  const version: LogVersionEntity = {
    ...key,
    revision,
    vehicleIds: [...new Set((stored?.vehicleIds ?? []).concat(edit.vehicleId ?? []))],
    editedAt: new Date(accepted.version.editedAt),
    cappedEdits: accepted.version.cappedEdits,
  };
  await (stored
    ? manager.update(LogVersionEntity, key.id, version)
    : manager.insert(LogVersionEntity, version));
  return { won: true, version };
}

/** Gives each entry of a car that is going a new revision, so that the owner's devices drop it too. */
export async function announceCarRemoval(
  manager: EntityManager,
  ownerId: string,
  vehicleId: string,
): Promise<void> {
  const before = await raiseCounter(manager, ownerId, 0);
  await raiseCounter(
    manager,
    ownerId,
    await manager.countBy(LogVersionEntity, { ownerId, vehicleIds: ArrayContains([vehicleId]) }),
  );
  await manager.query(
    `UPDATE log_versions SET revision = $3::bigint + held.place, vehicle_ids = array_remove(vehicle_ids, $2)
     FROM (SELECT id, row_number() OVER () AS place FROM log_versions WHERE owner_id = $1 AND $2 = ANY(vehicle_ids)) held
     WHERE log_versions.id = held.id`,
    [ownerId, vehicleId, before],
  );
}
