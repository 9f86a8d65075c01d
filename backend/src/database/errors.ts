import pg from 'pg';
import { QueryFailedError } from 'typeorm';

function refusalIn(error: unknown): pg.DatabaseError | undefined {
  const cause: unknown = error instanceof QueryFailedError ? error.driverError : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

/** PostgreSQL's five-character code for what went wrong. */
export function sqlStateOf(error: unknown): string | undefined {
  return refusalIn(error)?.code;
}

export function isUniqueViolation(error: unknown, constraint?: string): boolean {
  return sqlStateOf(error) === '23505' && (!constraint || refusalIn(error)?.constraint === constraint);
}

export function isForeignKeyViolation(error: unknown): boolean {
  return sqlStateOf(error) === '23503';
}
