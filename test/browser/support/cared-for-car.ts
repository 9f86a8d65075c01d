import type { VehicleDraft } from '@chageun/domain/contracts/vehicles';
import { loadServiceItems } from '../../../dev/samples/care.ts';
import { addService, daysAgo } from '../../support/care.ts';
import { addCar, loadCatalogue } from '../../support/cars.ts';
import { addReading } from '../../support/log.ts';
import { uploadPlainPhoto } from '../../support/plain-photo.ts';
import type { TestServer } from '../../support/server.ts';

export const PRIVATE_NOTE = '문콕은 말하지 말 것';

/** An Avante at 49,320 km. Its cabin filter is overdue, and its oil is due in 680 km. */
export async function caredForCar(server: TestServer, draft: Partial<VehicleDraft> = {}) {
  await loadCatalogue(server);
  await loadServiceItems(server);
  const owner = await server.signIn('owner');
  const specs = { trim: '인스퍼레이션', displacementCc: 1_598, transmission: 'IVT', seats: 5 };
  const car = await addCar(owner, {
    ...specs,
    startOdometerKm: 33_000,
    startOdometerDate: daysAgo(540),
    ...draft,
  });
  const receiptImageUrl = await uploadPlainPhoto(owner);

  const merchant = '한결모터스';
  await addService(owner, car, ['cabin-filter'], { date: daysAgo(400), odometerKm: 37_200 });
  await addService(owner, car, ['engine-oil'], {
    date: daysAgo(250),
    odometerKm: 40_000,
    amountKrw: 78_300,
    merchant,
    receiptImageUrl,
    note: PRIVATE_NOTE,
  });
  await addService(owner, car, ['tyre-rotation', 'wipers'], {
    date: daysAgo(30),
    odometerKm: 47_600,
    merchant,
  });
  await addReading(owner, { vehicleId: car.id, date: daysAgo(1), km: 49_320 });
  return { owner, car };
}
