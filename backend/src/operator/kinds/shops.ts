import { mercator } from '@chageun/domain/rules/geography';
import { parseHours } from '@chageun/domain/rules/opening-hours';
import { tradesOf } from '@chageun/domain/rules/trades';
import { decimal, listOf, optional, text, yesOrNo } from '../cells.ts';
import { BadValue, type Cell, importKind } from '../import-kind.ts';

const LONG_TEXT = 300;

const hours: Cell<string> = {
  read(cell, models) {
    const written = text(LONG_TEXT).read(cell, models);
    if (parseHours(written)) return written;
    throw new BadValue('is not opening hours without overlaps, such as mon-fri 09:00-18:00|sat 09:00-13:00');
  },
};

export const shops = importKind({
  table: 'shops',
  identity: ['key'],
  cells: {
    key: text(),
    name: text(),
    lat: decimal({ min: -85, max: 85 }),
    lng: decimal({ min: -180, max: 180 }),
    district: text(),
    address: text(LONG_TEXT),
    phone: text(),
    services: listOf(text()),
    certified: yesOrNo,
    hours,
    districtEn: optional(text()),
    rating: optional(decimal({ min: 0, max: 5 })),
  },
  toRecord: (row) => ({
    key: row.key,
    name: row.name,
    lat: row.lat,
    lng: row.lng,
    map_x: mercator(row)[0],
    map_y: mercator(row)[1],
    district: row.district.replace(/\s+/g, ' '),
    district_en: row.districtEn,
    address: row.address,
    phone: row.phone,
    services: row.services,
    trades: tradesOf(row.services),
    certified: row.certified,
    rating: row.rating,
    hours: row.hours,
  }),
  afterwards: (manager) =>
    manager.query(`
      DELETE FROM shop_districts;
      INSERT INTO shop_districts (name, name_en, shop_count)
      SELECT district, min(district_en), count(*) FROM shops WHERE certified GROUP BY district`),
});
