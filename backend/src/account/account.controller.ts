import { accountRoutes } from '@chageun/domain/contracts/account';
import type { InputOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import { UsersService } from '../auth/users.service.ts';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';

@Controller()
export class AccountController {
  constructor(private readonly users: UsersService) {}

  @Handles(accountRoutes.remove)
  remove(@Caller() caller: Account, @Input() { query }: InputOf<typeof accountRoutes.remove>): Promise<void> {
    return this.users.remove(caller.id, query);
  }
}
