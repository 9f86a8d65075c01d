import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../common/api-error.ts';
import { contractOf } from '../common/handles.ts';
import { SessionsService } from './sessions.service.ts';

/** Lets in whom the route's contract names. A route with no contract lets in nobody. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(private readonly sessions: SessionsService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = contractOf(context.getHandler())?.access ?? [];
    if (access === 'public') return true;

    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const account = token ? await this.sessions.accountOf(token) : null;
    if (!account) throw new ApiError('unauthenticated', 'Sign in first');
    if (!access.includes(account.role))
      throw new ApiError('forbidden', `Not open to the ${account.role} role`);
    request.account = account;
    return true;
  }
}
