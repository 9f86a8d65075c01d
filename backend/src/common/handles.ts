import type { Route } from '@chageun/domain/contracts/route';
import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  HttpCode,
  HttpStatus,
  RequestMapping,
  RequestMethod,
  SetMetadata,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Account } from './account.ts';
import { ApiError } from './api-error.ts';

const CONTRACT = Symbol('contract');
const MOST_FIELDS_NAMED = 20;

/** Binds a controller method to its contract, which gives the path, the roles let in and the validation. */
export function Handles(contract: Route): MethodDecorator {
  const answersNothing = !contract.response && contract.method !== 'GET';
  return applyDecorators(
    SetMetadata(CONTRACT, contract),
    RequestMapping({ path: contract.path, method: RequestMethod[contract.method] }),
    ...(answersNothing ? [HttpCode(HttpStatus.NO_CONTENT)] : []),
  );
}

export function contractOf(handler: object): Route | undefined {
  return Reflect.getMetadata(CONTRACT, handler) as Route | undefined;
}

/** The request's `params`, `query` and `body`, validated by the method's contract. */
export const Input = createParamDecorator((_: unknown, context: ExecutionContext) => {
  const contract = contractOf(context.getHandler());
  const request = context.switchToHttp().getRequest<FastifyRequest>();
  return {
    params: validated('params', contract?.params, request.params),
    query: validated('query', contract?.query, request.query),
    body: validated('body', contract?.body, request.body ?? {}),
  };
});

/** The signed-in `Account`. */
export const Caller = createParamDecorator(
  (_: unknown, context: ExecutionContext): Account | undefined =>
    context.switchToHttp().getRequest<FastifyRequest>().account,
);

function validated(part: string, schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value);
  if (!result?.error) return result?.data;
  const causes = result.error.issues
    .slice(0, MOST_FIELDS_NAMED)
    .map((issue) => [issue.path.join('.') || part, issue.message] as const);
  throw new ApiError('invalid_request', causes.map((cause) => cause.join(': ')).join('; '), {
    fields: Object.fromEntries(causes),
  });
}
