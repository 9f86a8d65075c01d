import { init } from '@sentry/react-native';

export { captureException } from '@sentry/react-native';

/** Crashes only. Addresses and breadcrumbs can hold a plate or a position, so none are sent. */
export function startSentry(dsn: string): void {
  init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: ({ request: _request, user: _user, extra: _extra, ...event }) => event,
  });
}
