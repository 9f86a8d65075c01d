import { randomBytes } from 'node:crypto';
import type { Settings } from '../backend/src/common/settings.ts';

/** Settings for a server on this computer. Sessions outlive the random secret; only unused codes do not. */
export function localSettings(databaseUrl: string, storageDirectory: string): Settings {
  return {
    databaseUrl,
    databasePoolSize: 6,
    appSecret: randomBytes(32).toString('hex'),
    storage: { kind: 'disk', directory: storageDirectory },
    contactEmail: 'help@example.com',
    webDirectory: null,
    webOrigins: [/^http:\/\/(localhost|127\.0\.0\.1|(10|172|192)(\.\d+){3})(:\d+)?$/],
    trustedProxies: ['loopback'],
  };
}
