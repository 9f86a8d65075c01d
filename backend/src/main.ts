import { Logger } from '@nestjs/common';
import { systemClock } from './common/clock.ts';
import { type ProductionSettings, readSettings } from './common/settings.ts';
import { createServer, type Ports } from './create-server.ts';
import { ExpoPushSender } from './delivery/expo-push.ts';
import { HttpSmsSender } from './delivery/http-sms-sender.ts';
import { SmtpMailSender } from './delivery/smtp-mail-sender.ts';
import { Jobs } from './jobs/jobs.service.ts';
import { startCrashReports } from './logging/crash-reports.ts';
import { JsonLogger } from './logging/json-logger.ts';
import { RecognitionService } from './recognition/recognition.service.ts';

const LONGEST_DRAIN_MS = 25_000;

function realPorts({ smtp, smsGateway, expoAccessToken }: ProductionSettings): Ports {
  return {
    clock: systemClock,
    mail: new SmtpMailSender(smtp),
    sms: smsGateway && new HttpSmsSender(smsGateway),
    push: new ExpoPushSender({ accessToken: expoAccessToken }),
  };
}

/** Keeps listening afterwards: under npm, Ctrl-C arrives twice, and the second must not cut the drain short. */
function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function serve(settings: ProductionSettings): Promise<void> {
  const crashReports = settings.sentryDsn ? await startCrashReports(settings.sentryDsn) : undefined;
  const log = new JsonLogger((error) => crashReports?.send(error));
  Logger.overrideLogger(log);

  const exit = async (failure?: Error): Promise<void> => {
    if (failure) log.error(failure);
    await Promise.allSettled([log.flush(), crashReports?.flush()]);
    process.exit(failure ? 1 : 0);
  };
  process.on('uncaughtException', (error) => void exit(error));

  const server = await createServer(settings, realPorts(settings));
  log.logRequestsOf(server.getHttpAdapter().getInstance());
  const stopping = stopSignal();
  await server.listen(settings.port, settings.host);
  await server.get(Jobs).start();
  log.log(`Listening on ${await server.getUrl()}`);
  server
    .get(RecognitionService)
    .warmUp()
    .catch((error: unknown) => log.error(error));

  await stopping;
  log.log('Stopping once the requests and jobs under way have finished');
  setTimeout(() => void exit(new Error('Stopped with work still under way')), LONGEST_DRAIN_MS);
  await server.close();
  await exit();
}

try {
  await serve(readSettings(process.env));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
