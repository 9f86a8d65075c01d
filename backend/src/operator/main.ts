import { resolve } from 'node:path';
import { Argument, program } from 'commander';
import type { DataSource } from 'typeorm';
import { readDatabaseUrl } from '../common/settings.ts';
import { openDatabase } from '../database/data-source.ts';
import type { CsvFormat } from './csv-file.ts';
import { importFile } from './importer.ts';
import { models } from './kinds/models.ts';
import { sales } from './kinds/sales.ts';
import { serviceItems } from './kinds/service-items.ts';
import { shops } from './kinds/shops.ts';
import { specs } from './kinds/specs.ts';
import { Refusal } from './refusal.ts';
import { grant, revoke, type StaffRole } from './roles.ts';

const KINDS = { models, specs, sales, 'service-items': serviceItems, shops };
const PROGRESS_EVERY_MS = 2_000;

const figure = (count: number): string => count.toLocaleString('en-US');

async function runImport(
  database: DataSource,
  kind: keyof typeof KINDS,
  file: string,
  format: CsvFormat,
): Promise<string> {
  let progress = 'Opening the file';
  const onProgress = (rows: number, fractionRead: number): void => {
    progress =
      fractionRead < 1
        ? `Checked ${figure(rows)} rows (${Math.floor(fractionRead * 100)}%)`
        : `Saving ${figure(rows)} rows`;
  };
  const ticker = setInterval(() => console.error(progress), PROGRESS_EVERY_MS);
  try {
    const options = { ...format, onProgress };
    const { rows, added, changed } = await importFile(database, KINDS[kind], resolve(file), options);
    return `Imported ${kind}: ${figure(rows)} read, ${figure(added)} added, ${figure(changed)} changed.`;
  } catch (error) {
    throw error instanceof Refusal ? new Refusal(`${error.message}\nNothing was imported.`) : error;
  } finally {
    clearInterval(ticker);
  }
}

async function run(work: (database: DataSource) => Promise<string>): Promise<void> {
  let database: DataSource;
  try {
    database = await openDatabase(readDatabaseUrl(process.env), 2);
  } catch (error) {
    return program.error(`Could not open the database at DATABASE_URL.\n${String(error)}`);
  }
  try {
    console.log(await work(database));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  } finally {
    await database.destroy();
  }
}

program.name('npm run operator --').showHelpAfterError();

program
  .command('import')
  .description('Add or replace rows from a CSV file')
  .addArgument(new Argument('<kind>', 'what the file holds').choices(Object.keys(KINDS)))
  .argument('<file>', 'CSV with a heading row')
  .option('--encoding <name>', 'cp949 for CSV from Korean Excel', 'utf-8')
  .option(
    '--delimiter <character>',
    'what separates the columns, or "tab"',
    (typed) => (/^(tab|\\t)$/i.test(typed) ? '\t' : typed || ','),
    ',',
  )
  .action((kind: keyof typeof KINDS, file: string, format: CsvFormat) =>
    run((database) => runImport(database, kind, file, format)),
  );

program
  .command('grant')
  .description('Give an account a staff role, making the account if it is new')
  .addArgument(new Argument('<role>').choices(['engineer', 'shop']))
  .argument('<id>', 'an e-mail address or mobile number')
  .option('--shop <key>', 'the shop that the account works for')
  .action((role: StaffRole, id: string, { shop }: { shop?: string }) =>
    run((database) => grant(database, role, id, shop)),
  );

program
  .command('revoke')
  .description("Take away an account's staff role")
  .argument('<id>', 'an e-mail address or mobile number')
  .action((id: string) => run((database) => revoke(database, id)));

await program.parseAsync();
