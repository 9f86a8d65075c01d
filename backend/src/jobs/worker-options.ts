import { Logger } from '@nestjs/common';
import { Logger as WorkerLogger, type RunnerOptions } from 'graphile-worker';

const log = new Logger('Jobs');
const LEVELS_KEPT: readonly string[] = ['error', 'warning'];

const logger = new WorkerLogger(() => (level, message) => {
  if (LEVELS_KEPT.includes(level)) log.warn(message);
});

export function workerOptions(databaseUrl: string): RunnerOptions {
  return { connectionString: databaseUrl, logger, noHandleSignals: true };
}
