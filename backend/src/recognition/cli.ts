import { readFile } from 'node:fs/promises';
import { seoulDate } from '@chageun/domain/rules/seoul-time';
import { program } from 'commander';
import { Engine } from './engine.ts';
import { THREADS_PER_WORKER } from './recogniser.ts';

const files = program
  .name('npm run receipts:read --')
  .description('Print the fields of each receipt as one line of JSON.')
  .argument('<file...>', 'JPEG, PNG or WebP photos')
  .parse().args;

const engine = await Engine.open(THREADS_PER_WORKER);
for (const file of files) {
  const began = performance.now();
  try {
    const reading = await engine.readReceipt(await readFile(file), seoulDate(new Date()));
    print({ file, ms: Math.round(performance.now() - began), ...reading });
  } catch (error) {
    print({ file, error: error instanceof Error ? error.message : String(error) });
    process.exitCode = 1;
  }
}

function print(line: object): void {
  process.stdout.write(`${JSON.stringify(line)}\n`);
}
