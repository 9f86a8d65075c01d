import type { EntityManager } from 'typeorm';
import { CatalogueService } from '../../catalogue/catalogue.service.ts';
import { bodyType, listOf, optional, text } from '../cells.ts';
import { importKind } from '../import-kind.ts';

/** Cars saved before their model was listed get their guide and value once it is, and posts join its feed. */
async function linkUnlisted(manager: EntityManager): Promise<void> {
  const models = await new CatalogueService(manager.dataSource).matcher(manager);
  for (const [table, names] of [
    ['vehicles', 'maker, model'],
    ['posts', `'' AS maker, unlisted_model AS model`],
  ]) {
    const unlisted = await manager.query<{ id: string; maker: string; model: string }[]>(
      `SELECT * FROM (SELECT id, ${names} FROM ${table} WHERE model_key IS NULL) named
       WHERE model IS NOT NULL FOR NO KEY UPDATE`,
    );
    await manager.query(
      `UPDATE ${table} SET model_key = link.key FROM unnest($1::uuid[], $2::text[]) AS link (id, key)
       WHERE ${table}.id = link.id AND link.key IS NOT NULL`,
      [
        unlisted.map(({ id }) => id),
        unlisted.map(({ maker, model }) => models.match(model, maker)?.key ?? null),
      ],
    );
  }
}

export const models = importKind({
  table: 'models',
  identity: ['key'],
  cells: {
    key: text(),
    maker: text(),
    name: text(),
    makerEn: optional(text()),
    nameEn: optional(text()),
    aliases: optional(listOf(text())),
    bodyType: optional(bodyType),
  },
  toRecord: (row) => ({
    key: row.key,
    maker: row.maker,
    name: row.name,
    maker_en: row.makerEn,
    name_en: row.nameEn,
    aliases: row.aliases ?? [],
    body_type: row.bodyType ?? 'sedan',
  }),
  afterwards: linkUnlisted,
});
