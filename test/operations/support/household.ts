import { randomUUID } from 'node:crypto';
import { commentRoutes, postRoutes } from '@chageun/domain/contracts/community';
import { enquiryRoutes } from '@chageun/domain/contracts/enquiries';
import { logRoutes } from '@chageun/domain/contracts/log';
import { lookupReportRoutes } from '@chageun/domain/contracts/lookup-reports';
import { maintenanceRoutes } from '@chageun/domain/contracts/maintenance';
import { memberRoutes, moderationRoutes } from '@chageun/domain/contracts/moderation';
import { notificationRoutes } from '@chageun/domain/contracts/notifications';
import { savedReplyRoutes } from '@chageun/domain/contracts/question-queue';
import { questionRoutes } from '@chageun/domain/contracts/questions';
import { quoteRoutes } from '@chageun/domain/contracts/quotes';
import { valueRoutes } from '@chageun/domain/contracts/value';
import { importRows } from '../../../dev/import-rows.ts';
import { serviceItems } from '../../../backend/src/operator/kinds/service-items.ts';
import { addCar, loadCatalogue } from '../../support/cars.ts';
import { uploadPlainPhoto } from '../../support/plain-photo.ts';
import type { Person, TestServer } from '../../support/server.ts';
import { addShop, book, slotAt } from '../../support/shops.ts';

/** A Tuesday morning in Seoul, when shops are open and reminders go out. */
export const NOW = '2027-03-02T01:00:00.000Z';
export const TODAY = '2027-03-02';
export const VISIT_DAY = '2027-03-04';

/** Words that mark the owner's records by whom else they may reach. */
export const MARK = {
  private: 'only-for-me',
  engineers: 'for-engineers',
  shop: 'for-my-shop',
  public: 'for-everyone',
};
export const OWNER = {
  identifier: `${MARK.private}@example.com`,
  displayName: 'Sample leaver',
  district: MARK.private,
};
export const PLATE = '987하6543';

async function fillGarage(owner: Person) {
  const { id: vehicleId } = await addCar(owner, { plate: PLATE, startOdometerDate: '2025-01-01' });
  const entry = { vehicleId, date: TODAY, editedAt: NOW };
  const expense = await owner.call(logRoutes.putExpense, {
    params: { id: randomUUID() },
    body: {
      ...entry,
      category: 'fuel',
      amountKrw: 50_000,
      note: MARK.private,
      receiptImageUrl: await uploadPlainPhoto(owner),
    },
  });
  const reading = await owner.call(logRoutes.putOdometer, {
    params: { id: randomUUID() },
    body: { ...entry, km: 60_000 },
  });
  await owner.call(maintenanceRoutes.mark, {
    params: { id: vehicleId, key: 'engine-oil' },
    body: { date: '2025-01-01' },
  });
  await owner.call(valueRoutes.get, { params: { id: vehicleId } });
  return { vehicleId, expense, reading };
}

async function askEngineers(owner: Person, engineer: Person, vehicleId: string) {
  const words = MARK.engineers;
  const question = await owner.call(questionRoutes.create, {
    body: { vehicleId, category: 'other', body: words, images: [await uploadPlainPhoto(owner)] },
  });
  const params = { id: question.id };
  const answerId = randomUUID();
  await owner.call(questionRoutes.reply, {
    params,
    body: { body: words, images: [await uploadPlainPhoto(owner)] },
  });
  await engineer.call(questionRoutes.reply, {
    params,
    body: { id: answerId, body: words, images: [await uploadPlainPhoto(engineer)] },
  });
  const quote = await owner.call(quoteRoutes.create, {
    body: { vehicleId, lines: [{ item: words, priceKrw: 70_000 }], imageUrl: await uploadPlainPhoto(owner) },
  });
  const report = async (plate: string) =>
    owner.call(lookupReportRoutes.create, {
      body: { plate, correctModel: words, imageUrl: await uploadPlainPhoto(owner) },
    });
  const savedReply = await engineer.call(savedReplyRoutes.save, { body: { body: 'Check the pads.' } });
  return {
    question,
    answerId,
    quote,
    report: await report(PLATE),
    secondReport: await report('11가1111'),
    savedReply,
  };
}

async function joinCommunity(owner: Person, neighbour: Person) {
  for (const member of [owner, neighbour]) await member.call(memberRoutes.acceptRules);
  const post = await owner.call(postRoutes.create, {
    body: { title: MARK.public, body: MARK.public, images: [await uploadPlainPhoto(owner)] },
  });
  const comment = await owner.call(commentRoutes.create, {
    params: { id: post.id },
    body: { body: MARK.public },
  });
  const otherPost = await neighbour.call(postRoutes.create, { body: { title: 'Hello', body: 'Hello' } });
  await owner.call(moderationRoutes.flagPost, {
    params: { id: otherPost.id },
    body: { reason: MARK.engineers },
  });
  await neighbour.call(moderationRoutes.flagPost, { params: { id: post.id }, body: {} });
  await owner.call(memberRoutes.block, { params: { id: neighbour.id } });
  return { post, comment };
}

async function visitShop(owner: Person, shop: Person, shopId: string, vehicleId: string) {
  const bookAt = (hour: number) =>
    book(owner, { shopId, vehicleId, slotStart: slotAt(VISIT_DAY, hour), note: MARK.shop });
  const enquiry = await owner.call(enquiryRoutes.create, {
    body: { shopId, vehicleId, body: MARK.shop, images: [await uploadPlainPhoto(owner)] },
  });
  await shop.call(enquiryRoutes.reply, {
    params: { id: enquiry.id },
    body: { body: MARK.shop, images: [await uploadPlainPhoto(shop)] },
  });
  return { booking: await bookAt(10), secondBooking: await bookAt(11), enquiry };
}

/** Imports the operator's data and makes everyone but the owner. */
async function openForBusiness(server: TestServer) {
  server.clock.set(NOW);
  await loadCatalogue(server);
  await importRows(server.database, serviceItems, [
    {
      model: 'avante-cn7',
      key: 'engine-oil',
      name: '엔진오일',
      priceLowKrw: 60_000,
      priceHighKrw: 80_000,
      guideText: '교환',
      intervalMonths: 12,
    },
  ]);
  const [{ id: shopId }, rival] = [await addShop(server), await addShop(server, { key: 'rival' })];
  return {
    shopId,
    engineer: await server.signIn('engineer'),
    neighbour: await server.signIn(),
    shop: await server.signIn('shop', { shopId }),
    otherShop: await server.signIn('shop', { shopId: rival.id }),
  };
}

/** One owner with a record of every kind, and a photo on each kind that takes one. */
export async function moveIn(server: TestServer) {
  const others = await openForBusiness(server);
  const owner = await server.signIn('owner', OWNER);
  await owner.call(notificationRoutes.registerDevice, {
    body: { token: `ExponentPushToken[${MARK.private}]` },
  });
  await owner.call(notificationRoutes.setPreference, {
    params: { kind: 'reports' },
    body: { enabled: false },
  });
  const garage = await fillGarage(owner);
  const advice = await askEngineers(owner, others.engineer, garage.vehicleId);
  const community = await joinCommunity(owner, others.neighbour);
  const visits = await visitShop(owner, others.shop, others.shopId, garage.vehicleId);
  // Stands for a scan, which would have to start the recognition models.
  await server.database.query(
    `INSERT INTO receipt_merchants (photo_id, owner_id, business_number)
    SELECT id, sender_id, '1234567890' FROM photos WHERE holder_id = $1`,
    [garage.expense.id],
  );
  await server.runJobs();
  return { owner, ...others, ...garage, ...advice, ...community, ...visits };
}

export type Household = Awaited<ReturnType<typeof moveIn>>;
