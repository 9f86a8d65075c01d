// npm run migration -- add-tyre-size
// Writes the migration that takes the existing migrations to what the entities declare.
import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { openDatabase } from '../backend/src/database/data-source.ts';
import { createScratchDatabase } from './postgres.ts';

const DIRECTORY = resolve(import.meta.dirname, '../backend/src/database/migrations');

function className(name: string, timestamp: number): string {
  return name.replace(/(?:^|-)(\w)/g, (_, letter: string) => letter.toUpperCase()) + String(timestamp);
}

function readable(statement: string): string {
  const spread = statement.startsWith('CREATE TABLE')
    ? statement
        .replace('(', '(\n        ')
        .replace(/, (?=CONSTRAINT |"\w+" \w)/g, ',\n        ')
        .replace(/\)$/, '\n      )')
    : statement.trim().replace(/ (?=FOREIGN KEY)/, '\n        ');
  return `      ${spread.replace(/[\\`]|\$(?={)/g, '\\$&')};`;
}

function method(name: string, statements: { query: string }[]): string {
  const sql = statements.map(({ query }) => readable(query)).join('\n');
  return `async ${name}(runner: QueryRunner): Promise<void> { await runner.query(\`\n${sql}\n    \`); }`;
}

const name = process.argv[2];
if (!name || !/^[a-z]+(-[a-z]+)*$/.test(name)) throw new Error('Name the migration, such as add-tyre-size');

const scratch = await createScratchDatabase();
try {
  const database = await openDatabase(scratch.url);
  const { upQueries, downQueries } = await database.driver.createSchemaBuilder().log();
  await database.destroy();
  if (upQueries.length === 0) throw new Error('The migrations already match the entities');
  if (upQueries.some(({ parameters }) => parameters?.length)) {
    throw new Error('Views and generated columns tie a migration to the name of one database. Avoid them');
  }

  const timestamp = Date.now();
  const file = resolve(DIRECTORY, `${timestamp}-${name}.migration.ts`);
  const source = `import type { MigrationInterface, QueryRunner } from 'typeorm';

    export class ${className(name, timestamp)} implements MigrationInterface {
      ${method('up', upQueries)}

      ${method('down', downQueries.reverse())}
    }`;
  await writeFile(file, await format(source, { ...(await resolveConfig(file)), filepath: file }));
  console.log(file);
} finally {
  await scratch.drop();
}
