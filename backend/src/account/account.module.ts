import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { AccountController } from './account.controller.ts';

@Module({ imports: [AuthModule], controllers: [AccountController] })
export class AccountModule {}
