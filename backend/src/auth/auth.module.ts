import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard.ts';
import { AuthController } from './auth.controller.ts';
import { CodesService } from './codes.service.ts';
import { SessionsService } from './sessions.service.ts';
import { UsersService } from './users.service.ts';

@Module({
  controllers: [AuthController],
  providers: [CodesService, SessionsService, UsersService, { provide: APP_GUARD, useClass: AccessGuard }],
  exports: [UsersService],
})
export class AuthModule {}
