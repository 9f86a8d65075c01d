import type { DataSource } from 'typeorm';

/** Loads only into an empty database. A load that was interrupted is cleared away and done again. */
export async function loadOnce(database: DataSource, load: () => Promise<void>): Promise<void> {
  const tables = database.entityMetadatas.map(({ tableName }) => `"${tableName}"`);
  const finds = async (sql: string): Promise<boolean> => (await database.query<unknown[]>(sql)).length > 0;

  if (await finds(`SELECT 1 WHERE to_regclass('samples_loading') IS NOT NULL`)) {
    await database.query(`TRUNCATE ${tables.join(', ')}; DROP TABLE samples_loading`);
  }
  if (await finds(`${tables.map((table) => `SELECT 1 FROM ${table}`).join(' UNION ALL ')} LIMIT 1`)) return;

  await database.query('CREATE TABLE samples_loading ()');
  await load();
  await database.query('DROP TABLE samples_loading');
}
