const FLUSH_TIMEOUT_MS = 2_000;

export interface CrashReports {
  send(error: Error): void;
  flush(): Promise<unknown>;
}

/** Sends only the errors that it is handed. Sentry's default integrations would add requests and queries. */
export async function startCrashReports(dsn: string): Promise<CrashReports> {
  const sentry = await import('@sentry/node');
  sentry.initWithoutDefaultIntegrations({
    dsn,
    integrations: [sentry.linkedErrorsIntegration(), sentry.dedupeIntegration()],
  });
  return {
    send: (error) => void sentry.captureException(error),
    flush: () => sentry.flush(FLUSH_TIMEOUT_MS),
  };
}
