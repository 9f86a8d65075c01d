import type { z } from 'zod';
import type { Role } from './common.ts';

/** One route, declared once. The server's guard, validation and OpenAPI and the app's calls all read it. */
export interface Route {
  readonly summary: string;
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Names its parameters with a colon: `/vehicles/:id`. */
  readonly path: string;
  readonly access: 'public' | readonly Role[];
  readonly params?: z.ZodType;
  readonly query?: z.ZodType;
  readonly body?: z.ZodType;
  /** The request is multipart, with one photo in a field named `image`. */
  readonly upload?: true;
  /** Left out when the answer has no JSON body. */
  readonly response?: z.ZodType;
}

export function route<const Declared extends Route>(declared: Declared): Declared {
  return declared;
}

type PartsOf<R extends Route> = keyof R & ('params' | 'query' | 'body');

/** What a caller sends. */
export type RequestOf<R extends Route> = { [Part in PartsOf<R>]: z.input<R[Part]> };

/** What a handler receives, after validation. */
export type InputOf<R extends Route> = { [Part in PartsOf<R>]: z.output<R[Part]> };

export type ResponseOf<R extends Route> = R extends { response: z.ZodType } ? z.output<R['response']> : void;
