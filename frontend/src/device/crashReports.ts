import type { CrashReports } from './crashReports.types';

const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;

// Imported on demand, so that a browser does not wait for Sentry before it draws.
export const crashReports: CrashReports = {
  start() {
    if (dsn) void import('./sentry').then(({ startSentry }) => startSentry(dsn));
  },
  send(error) {
    if (dsn) void import('./sentry').then(({ captureException }) => captureException(error));
  },
};
