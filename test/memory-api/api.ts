import type { User } from '@chageun/domain/contracts/auth';
import { ERROR_STATUS, type ErrorCode } from '@chageun/domain/contracts/errors';
import type { InputOf, ResponseOf, Route } from '@chageun/domain/contracts/route';
import { ZodError } from 'zod';

export interface MemoryRequest {
  method: string;
  path: string;
  token?: string;
  query?: unknown;
  body?: unknown;
}

type Answer = (parts: Record<'params' | 'query' | 'body', unknown>, caller: User | undefined) => unknown;

class Refused extends Error {
  constructor(readonly code: ErrorCode) {
    super(code);
  }
}

export function refuse(code: ErrorCode): never {
  throw new Refused(code);
}

function paramsOf(route: Route, path: string): Record<string, string> | null {
  const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
  return match && { ...match.groups };
}

/** The API's routes in memory. It guards and validates by the same contracts as the server. */
export class MemoryApi {
  /** Requests that no feature answers. */
  readonly unanswered: string[] = [];
  private readonly answers = new Map<Route, Answer>();
  private readonly tables = new Map<string, Map<string, unknown>>();

  /** Rows by id. Features share a table by its name. */
  table<Row>(name: string): Map<string, Row> {
    const rows = this.tables.get(name) ?? new Map<string, unknown>();
    this.tables.set(name, rows);
    return rows as Map<string, Row>;
  }

  /** A later call for the same route replaces the earlier one, which lets a test play a failure. */
  on<R extends Route>(route: R, answer: (input: InputOf<R>, caller: User) => ResponseOf<R>): void {
    this.answers.set(route, answer as Answer);
  }

  handle({ method, path, token = '', query = {}, body }: MemoryRequest): { status: number; data: unknown } {
    const matching = [...this.answers].filter(([route]) => route.method === method && paramsOf(route, path));
    const found = matching.find(([route]) => route.path === path) ?? matching[0];
    if (!found) this.unanswered.push(`${method} ${path}`);
    try {
      const [route, answer] = found ?? refuse('not_found');
      const caller = this.table<User>('users').get(this.table<string>('sessions').get(token) ?? '');
      if (route.access !== 'public' && !route.access.includes((caller ?? refuse('unauthenticated')).role))
        refuse('forbidden');
      const data = answer(
        {
          params: route.params?.parse(paramsOf(route, path)),
          query: route.query?.parse(query),
          body: route.body?.parse(body),
        },
        caller,
      );
      return { status: route.response ? 200 : 204, data: route.response?.parse(data) };
    } catch (error) {
      if (!(error instanceof Refused || error instanceof ZodError)) throw error;
      const code = error instanceof Refused ? error.code : 'invalid_request';
      return { status: ERROR_STATUS[code], data: { code, message: error.message } };
    }
  }
}
