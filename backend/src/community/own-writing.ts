import type { EntityManager, EntityTarget, FindOptionsWhere } from 'typeorm';
import { ApiError, notFound } from '../common/api-error.ts';
import type { WritingColumns } from './writing-columns.ts';

/** Locks an author's own post or comment for an edit. What staff have removed stays as they saw it. */
export async function lockForEdit<Row extends WritingColumns>(
  manager: EntityManager,
  entity: EntityTarget<Row>,
  { id, authorId }: { id: string; authorId: string },
): Promise<Row> {
  const where = { id, authorId } as FindOptionsWhere<Row>;
  const row = await manager.findOne(entity, { where, lock: { mode: 'for_no_key_update' } });
  if (!row) throw notFound('post or comment');
  if (row.visibility === 'removed') throw new ApiError('content_closed', 'Staff have removed it');
  return row;
}
