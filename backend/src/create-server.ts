import 'reflect-metadata';
import { type DynamicModule, Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { DataSource } from 'typeorm';
import { AboutModule } from './about/about.module.ts';
import { Clock } from './common/clock.ts';
import { RateLimits } from './common/rate-limits.ts';
import { Settings } from './common/settings.ts';
import { openDatabase } from './database/data-source.ts';
import { MailSender } from './delivery/mail.ts';
import { PushSender } from './delivery/push.ts';
import { SmsSender } from './delivery/sms.ts';
import { FEATURES } from './features.ts';
import { ErrorFilter } from './http/error.filter.ts';
import { createHttpAdapter } from './http/http-adapter.ts';
import { Jobs } from './jobs/jobs.service.ts';

/** The outside world, as an entry point hands it in. */
export interface Ports {
  clock: Clock;
  mail: MailSender;
  /** With none, people sign in by e-mail only. */
  sms: SmsSender | null;
  push: PushSender;
}

export type Server = NestFastifyApplication;

@Module({ imports: [AboutModule, ...FEATURES] })
class ServerModule {}

/** Migrates and builds the server. The caller makes it `listen`, and starts its `Jobs`. */
export async function createServer(settings: Settings, ports: Ports): Promise<Server> {
  const adapter = await createHttpAdapter(settings);
  const database = await openDatabase(settings.databaseUrl, settings.databasePoolSize);
  try {
    const server = await NestFactory.create<Server>(rootModule(settings, ports, database), adapter, {
      abortOnError: false,
      bodyParser: false,
    });
    return server.useGlobalFilters(new ErrorFilter());
  } catch (error) {
    await database.destroy();
    throw error;
  }
}

/** What every feature can inject without importing a module. */
function rootModule(settings: Settings, ports: Ports, database: DataSource): DynamicModule {
  const providers = [
    { provide: Settings, useValue: settings },
    { provide: Clock, useValue: ports.clock },
    { provide: MailSender, useValue: ports.mail },
    { provide: SmsSender, useValue: ports.sms },
    { provide: PushSender, useValue: ports.push },
    Jobs,
    RateLimits,
  ];
  const typeOrm = TypeOrmModule.forRootAsync({
    useFactory: () => database.options,
    dataSourceFactory: () => Promise.resolve(database),
  });
  return { module: ServerModule, global: true, imports: [typeOrm], providers, exports: providers };
}
