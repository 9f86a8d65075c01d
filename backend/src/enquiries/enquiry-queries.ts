import type { Page } from '@chageun/domain/contracts/common';
import type { EnquirySummary } from '@chageun/domain/contracts/enquiries';
import type { EntityManager } from 'typeorm';
import type { Account } from '../common/account.ts';
import { isoInstant, selectPage, SqlValues } from '../database/select-page.ts';

const PAGE_SIZE = 30;
const PREVIEW_LENGTH = 200;

/** The one access check: an owner's own enquiries, or those sent to the caller's shop. */
function visibleTo({ role, id, shopId }: Account, values: SqlValues): string {
  return role === 'shop' ? `enquiry.shop_id = ${values.add(shopId)}` : `enquiry.owner_id = ${values.add(id)}`;
}

function unreadBy({ role }: Account): string {
  return `NOT seen AND ${role === 'shop' ? 'NOT answered' : 'answered'}`;
}

export function selectEnquiries(
  manager: EntityManager,
  caller: Account,
  { id, cursor }: { id?: string; cursor?: string },
): Promise<Page<EnquirySummary>> {
  const values = new SqlValues();
  return selectPage(manager, {
    columns: `enquiry.id, enquiry.shop_id AS "shopId", vehicle_id AS "vehicleId", contact_phone AS "contactPhone",
      json_build_object('name', shop.name, 'phone', shop.phone, 'certified', shop.certified) AS shop,
      (SELECT json_build_object('model', car.model, 'modelEn', models.name_en, 'year', car.year,
                                'fuelType', car.fuel_type, 'mileageKm', enquiry.mileage_km)
       FROM vehicles car LEFT JOIN models ON models.key = car.model_key WHERE car.id = vehicle_id) AS car,
      (SELECT left(body, ${PREVIEW_LENGTH}) FROM enquiry_messages
       WHERE enquiry_id = enquiry.id ORDER BY position DESC LIMIT 1) AS preview,
      owner.display_name AS "ownerName", answered, ${unreadBy(caller)} AS unread,
      ${isoInstant('enquiry.updated_at')} AS "updatedAt"`,
    from: 'enquiries enquiry JOIN shops shop ON shop.id = enquiry.shop_id JOIN users owner ON owner.id = owner_id',
    where: [visibleTo(caller, values), id && `enquiry.id = ${values.add(id)}`],
    values,
    orderBy: ['enquiry.updated_at', 'enquiry.id'],
    size: PAGE_SIZE,
    cursor,
  });
}

export async function countUnread(manager: EntityManager, caller: Account): Promise<{ count: number }> {
  const values = new SqlValues();
  const [counted] = await manager.query<[{ count: number }]>(
    `SELECT count(*)::int FROM enquiries enquiry WHERE ${visibleTo(caller, values)} AND ${unreadBy(caller)}`,
    values.list,
  );
  return counted;
}
