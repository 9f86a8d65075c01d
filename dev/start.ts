import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { startDevServer } from './server.ts';

const API_PORT = 3000;
const APP_PORT = 8081;

const forPhone = process.argv.includes('--phone');

function stopWith(message: string): never {
  console.error(message);
  process.exit(1);
}

function addressOnNetwork(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((link) => link?.family === 'IPv4' && !link.internal);
  return found?.address ?? stopWith('This computer is on no network that a phone could reach.');
}

const host = forPhone ? addressOnNetwork() : 'localhost';
const server = await startDevServer({ host: forPhone ? '0.0.0.0' : '127.0.0.1', port: API_PORT }).catch(
  (error: Error) => stopWith(error.message),
);

const expo = spawn(
  process.execPath,
  [
    createRequire(import.meta.url).resolve('expo/bin/cli'),
    'start',
    '--port',
    String(APP_PORT),
    forPhone ? '--lan' : '--localhost',
  ],
  {
    cwd: join(import.meta.dirname, 'app'),
    stdio: [forPhone ? 'inherit' : 'ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: `http://${host}:${API_PORT}`,
      EXPO_NO_TELEMETRY: '1',
      // Otherwise Expo advertises itself on the network and downloads tools.
      ...(!forPhone && { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' }),
    },
  },
);
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) process.on(signal, () => expo.kill('SIGTERM'));

console.log(`
Chageun is at http://${host}:${APP_PORT} (the first load takes about a minute). The API is on port ${API_PORT}.

Test logins. Codes appear here and under "dev" at the top of the app.
${server.logins.map(({ identifier, about }) => `  ${identifier.padEnd(24)}${about}`).join('\n')}

Sample plates
${server.plates.map(({ plate, about }) => `  ${plate.padEnd(23)}${about}`).join('\n')}
`);

const [exitCode] = (await once(expo, 'exit')) as [number | null];
await server.close();
process.exit(exitCode ?? 0);
