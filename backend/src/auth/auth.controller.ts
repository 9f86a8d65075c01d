import { authRoutes, type CodeSent, type SignedIn, type User } from '@chageun/domain/contracts/auth';
import type { InputOf, ResponseOf } from '@chageun/domain/contracts/route';
import { Controller, Ip } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { CodesService } from './codes.service.ts';
import { SessionsService } from './sessions.service.ts';
import { UsersService } from './users.service.ts';

@Controller()
export class AuthController {
  constructor(
    private readonly codes: CodesService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  @Handles(authRoutes.methods)
  methods(): ResponseOf<typeof authRoutes.methods> {
    return { sms: this.codes.offersSms };
  }

  @Handles(authRoutes.requestCode)
  requestCode(
    @Ip() address: string,
    @Input() { body }: InputOf<typeof authRoutes.requestCode>,
  ): Promise<CodeSent> {
    return this.codes.send(body.identifier, body.locale, address);
  }

  @Handles(authRoutes.verify)
  async verify(@Input() { body }: InputOf<typeof authRoutes.verify>): Promise<SignedIn> {
    await this.codes.redeem(body.identifier, body.code);
    const user = await this.users.findOrCreate(body.identifier, body.locale);
    return { token: await this.sessions.start(user.id), user };
  }

  @Handles(authRoutes.me)
  me(@Caller() caller: Account): Promise<User> {
    return this.users.get(caller.id);
  }

  @Handles(authRoutes.updateMe)
  updateMe(@Caller() caller: Account, @Input() { body }: InputOf<typeof authRoutes.updateMe>): Promise<User> {
    return this.users.updateProfile(caller.id, body);
  }

  @Handles(authRoutes.setIdentifier)
  async setIdentifier(
    @Caller() caller: Account,
    @Input() { body }: InputOf<typeof authRoutes.setIdentifier>,
  ): Promise<User> {
    await this.codes.redeem(body.identifier, body.code);
    return this.users.setIdentifier(caller.id, body.identifier);
  }

  @Handles(authRoutes.signOut)
  signOut(@Caller() caller: Account): Promise<void> {
    return this.sessions.end(caller.sessionId);
  }

  @Handles(authRoutes.signOutEverywhere)
  signOutEverywhere(@Caller() caller: Account): Promise<void> {
    return this.sessions.endAllOf(caller.id);
  }
}
