import { readFile } from 'node:fs/promises';
import { seoulDate } from '@chageun/domain/rules/seoul-time';
import { program } from 'commander';
import { Recogniser } from './recogniser.ts';

const files = program
  .name('npm run receipts:read --')
  .description('Print the fields of each receipt as one line of JSON.')
  .argument('<file...>', 'JPEG, PNG or WebP photos')
  .parse().args;

const recogniser = new Recogniser();
await recogniser.warmUp();
for (const file of files) {
  const began = performance.now();
  try {
    const reading = await recogniser.readReceipt(await readFile(file), seoulDate(new Date()));
    if (!reading) throw new Error('The photo is damaged or is not an image');
    print({ file, ms: Math.round(performance.now() - began), ...reading });
  } catch (error) {
    print({ file, error: error instanceof Error ? error.message : String(error) });
    process.exitCode = 1;
  }
}
await recogniser.close();

function print(line: object): void {
  process.stdout.write(`${JSON.stringify(line)}\n`);
}
