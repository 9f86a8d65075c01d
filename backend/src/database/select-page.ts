import { idSchema, instantSchema, type Page } from '@chageun/domain/contracts/common';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { ApiError } from '../common/api-error.ts';

interface PageSelection {
  columns: string;
  from: string;
  /** All must hold. Those that are not text are left out. */
  where: (string | false | undefined)[];
  values: SqlValues;
  /** A time and an id, which an index should hold in this order. */
  orderBy: [time: string, id: string];
  oldestFirst?: boolean;
  size: number;
  cursor: string | undefined;
}

const cursorSchema = z.tuple([instantSchema, idSchema]);

/** Collects the parameters of a query whose conditions vary. */
export class SqlValues {
  readonly list: unknown[] = [];

  /** Returns the placeholder to write in the query. */
  add(value: unknown): string {
    return `$${this.list.push(value)}`;
  }
}

/** Selects a timestamp as the API writes it. */
export function isoInstant(column: string, fraction: 'MS' | 'US' = 'MS'): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.${fraction}"Z"')`;
}

/** Continues from the last row of the page before, so that a late page costs the same as the first. */
export async function selectPage<Row>(manager: EntityManager, selection: PageSelection): Promise<Page<Row>> {
  const { columns, from, where, values, oldestFirst, size, cursor } = selection;
  const [time, id] = selection.orderBy;
  const direction = oldestFirst ? 'ASC' : 'DESC';
  const conditions = ['true', ...where.filter(Boolean)];
  if (cursor) {
    const position = cursorSchema.safeParse(cursor.split('_')).data;
    if (!position) throw new ApiError('invalid_request', 'cursor: Not one that this list gave out');
    conditions.push(
      `(${time}, ${id}) ${oldestFirst ? '>' : '<'} (${position.map((part) => values.add(part)).join()})`,
    );
  }
  const rows = await manager.query<(Row & { position: string })[]>(
    `SELECT ${columns}, ${isoInstant(time, 'US')} || '_' || ${id} AS position FROM ${from}
     WHERE (${conditions.join(') AND (')}) ORDER BY ${time} ${direction}, ${id} ${direction} LIMIT ${size + 1}`,
    values.list,
  );
  return {
    items: rows.slice(0, size).map(({ position: _position, ...row }) => row as Row),
    nextCursor: rows.length > size ? (rows[size - 1]?.position ?? null) : null,
  };
}
