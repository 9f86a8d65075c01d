import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { authRoutes } from '@chageun/domain/contracts/auth';
import { ApiClient } from '../../../dev/api-client.ts';
import { Person } from '../../../dev/people.ts';
import type { Mailbox } from '../../support/mailbox.ts';

export const run = promisify(execFile);

/** Starts what `npm start` starts, with these variables and no others. */
export function launch(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['backend/dist/main.js'], { env: environment });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  return {
    output: () => output,
    exitCode,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
    listening: () =>
      new Promise<string>((resolve, reject) => {
        child.stdout.on('data', function lookForAddress() {
          const url = /Listening on (http:[^"]+)"/.exec(output)?.[1];
          if (!url) return;
          child.stdout.off('data', lookForAddress);
          resolve(url);
        });
        void exitCode.then(() => reject(new Error(output)));
      }),
  };
}

export async function startBuiltServer(environment: Record<string, string>) {
  const server = launch(environment);
  return { ...server, url: await server.listening() };
}

export type BuiltServer = Awaited<ReturnType<typeof startBuiltServer>>;

export async function signInByMail({ url }: { url: string }, mailbox: Mailbox, identifier: string) {
  const visitor = new ApiClient(url);
  await visitor.call(authRoutes.requestCode, { body: { identifier, locale: 'en' } });
  const { token, user } = await visitor.call(authRoutes.verify, {
    body: { identifier, code: mailbox.codeFor(identifier) },
  });
  return new Person(url, token, user);
}
