import { randomUUID } from 'node:crypto';
import { aboutRoutes } from '@chageun/domain/contracts/about';
import { accountRoutes } from '@chageun/domain/contracts/account';
import { authRoutes } from '@chageun/domain/contracts/auth';
import { bookingRoutes, scheduleRoutes } from '@chageun/domain/contracts/bookings';
import { catalogueRoutes } from '@chageun/domain/contracts/catalogue';
import { commentRoutes, postRoutes } from '@chageun/domain/contracts/community';
import { enquiryRoutes } from '@chageun/domain/contracts/enquiries';
import { type Expense, logRoutes } from '@chageun/domain/contracts/log';
import { lookupReportRoutes } from '@chageun/domain/contracts/lookup-reports';
import { maintenanceRoutes } from '@chageun/domain/contracts/maintenance';
import { memberRoutes, moderationRoutes } from '@chageun/domain/contracts/moderation';
import { notificationRoutes } from '@chageun/domain/contracts/notifications';
import { photoIdOf, photoRoutes } from '@chageun/domain/contracts/photos';
import { queueRoutes, savedReplyRoutes } from '@chageun/domain/contracts/question-queue';
import { questionRoutes } from '@chageun/domain/contracts/questions';
import { quoteRoutes } from '@chageun/domain/contracts/quotes';
import { receiptRoutes } from '@chageun/domain/contracts/receipts';
import type { Route } from '@chageun/domain/contracts/route';
import { shopRoutes } from '@chageun/domain/contracts/shops';
import { valueRoutes } from '@chageun/domain/contracts/value';
import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import type { AnyRequest } from '../../../dev/api-client.ts';
import { AVANTE } from '../../support/cars.ts';
import { slotAt } from '../../support/shops.ts';
import { type Household, NOW, TODAY, VISIT_DAY } from './household.ts';

/**
 * A route, a sound request about the household's records, and what each caller gets, in this order:
 * nobody, another owner, another shop, the engineer, the household's shop and the owner. `ok` is any 2xx.
 */
export type Row = [route: Route, answers: string, request?: AnyRequest];

const ANYONE = 'ok ok ok ok ok ok';
const SIGNED_IN = '401 ok ok ok ok ok';
const ANY_OWNER = '401 ok 403 403 403 ok';
const THE_OWNER = '401 404 403 403 403 ok';
const ENGINEERS = '401 403 403 ok 403 403';
const OWNERS_AND_ENGINEERS = '401 ok 403 ok 403 ok';
const THE_OWNER_AND_ENGINEERS = '401 404 403 ok 403 ok';
const ANOTHER_OWNER = '401 ok 403 403 403 403';
const ANY_SHOP = '401 403 ok 403 ok 403';
const THE_SHOP = '401 403 404 403 ok 403';
const OWNERS_AND_SHOPS = '401 ok ok 403 ok ok';
const OWNERS_AND_THE_SHOP = '401 ok 404 403 ok ok';
const BOTH_PARTIES = '401 404 404 403 ok ok';
// Reading a real photo is slow, so these routes get bytes that only a caller who is let in is told are no photo.
const OWNERS_WITH_A_PHOTO = '401 415 403 403 403 415';
const NO_PHOTO = { image: Buffer.from('not a photo') };

const on = ({ id }: { id: string }, body?: object): AnyRequest => ({ params: { id }, body });

function accountRows({ expense, question, post }: Household): Row[] {
  const wrongCode = { body: { identifier: 'other@example.com', code: '000000' } };
  const photo = (url?: string | null) => on({ id: photoIdOf(url ?? '') });
  return [
    [aboutRoutes.health, ANYONE],
    [aboutRoutes.contact, ANYONE],
    [aboutRoutes.openApi, ANYONE],
    [authRoutes.methods, ANYONE],
    [authRoutes.requestCode, 'ok ok ok ok ok 429', { body: { identifier: 'someone@example.com' } }],
    [authRoutes.verify, '400 400 400 400 400 400', wrongCode],
    [authRoutes.setIdentifier, '401 400 400 400 400 400', wrongCode],
    [authRoutes.me, SIGNED_IN],
    [authRoutes.updateMe, SIGNED_IN, { body: { locale: 'en' } }],
    [notificationRoutes.list, SIGNED_IN],
    [notificationRoutes.unread, SIGNED_IN],
    [notificationRoutes.markRead, SIGNED_IN, { body: {} }],
    [notificationRoutes.preferences, SIGNED_IN],
    [notificationRoutes.setPreference, SIGNED_IN, { params: { kind: 'quotes' }, body: { enabled: false } }],
    [notificationRoutes.registerDevice, SIGNED_IN, { body: { token: 'ExponentPushToken[shared]' } }],
    [photoRoutes.upload, '401 415 415 415 415 415', NO_PHOTO],
    [photoRoutes.download, '401 404 404 404 404 ok', photo((expense as Expense).receiptImageUrl)],
    [photoRoutes.download, '401 404 404 ok 404 ok', photo(question.images[0])],
    [photoRoutes.download, '401 ok 404 ok 404 ok', photo(post.images[0])],
  ];
}

function garageRows({ vehicleId, expense, reading }: Household): Row[] {
  const car = { id: vehicleId };
  const mark = { params: { id: vehicleId, key: 'engine-oil' } };
  return [
    [catalogueRoutes.models, SIGNED_IN],
    [catalogueRoutes.lookUp, OWNERS_AND_ENGINEERS, { query: { plate: AVANTE.plate } }],
    [vehicleRoutes.list, ANY_OWNER],
    [vehicleRoutes.create, ANY_OWNER, { body: AVANTE }],
    [vehicleRoutes.get, THE_OWNER, on(car)],
    [vehicleRoutes.update, THE_OWNER, on(car, { trim: 'Smart' })],
    [valueRoutes.get, THE_OWNER, on(car)],
    [valueRoutes.refresh, THE_OWNER, on(car)],
    [maintenanceRoutes.serviceItems, SIGNED_IN, { query: { model: AVANTE.model } }],
    [maintenanceRoutes.history, THE_OWNER, on(car)],
    [maintenanceRoutes.mark, THE_OWNER, { ...mark, body: { date: TODAY } }],
    [maintenanceRoutes.unmark, THE_OWNER, mark],
    [logRoutes.listExpenses, ANY_OWNER],
    [logRoutes.listExpenses, THE_OWNER, { query: { vehicleId } }],
    [logRoutes.listOdometer, THE_OWNER, { query: { vehicleId } }],
    [logRoutes.putExpense, THE_OWNER, on(expense, expense)],
    [logRoutes.putExpense, THE_OWNER, on({ id: randomUUID() }, expense)],
    [logRoutes.putOdometer, THE_OWNER, on({ id: randomUUID() }, reading)],
    [receiptRoutes.readPhoto, OWNERS_WITH_A_PHOTO, NO_PHOTO],
    [receiptRoutes.readText, ANY_OWNER, { body: { text: '승인 50,000원 03/01 12:30 샘플주유소' } }],
  ];
}

function adviceRows({
  vehicleId,
  question,
  answerId,
  quote,
  report,
  secondReport,
  savedReply,
}: Household): Row[] {
  const helpful = { params: { id: question.id, messageId: answerId }, body: { helpful: true } };
  return [
    [questionRoutes.preview, THE_OWNER, { query: { vehicleId } }],
    [questionRoutes.create, THE_OWNER, { body: { vehicleId, category: 'noise', body: 'It rattles.' } }],
    [questionRoutes.list, ANY_OWNER],
    [questionRoutes.unread, ANY_OWNER],
    [questionRoutes.get, THE_OWNER_AND_ENGINEERS, on(question)],
    [questionRoutes.reply, THE_OWNER_AND_ENGINEERS, on(question, { body: 'Still?' })],
    [questionRoutes.markRead, THE_OWNER, on(question)],
    [questionRoutes.markHelpful, THE_OWNER, helpful],
    [queueRoutes.list, ENGINEERS],
    [queueRoutes.counts, ENGINEERS],
    [queueRoutes.earlier, ENGINEERS, on(question)],
    [queueRoutes.release, ENGINEERS, on(question)],
    [queueRoutes.claim, ENGINEERS, on(question)],
    [questionRoutes.close, THE_OWNER_AND_ENGINEERS, on(question, {})],
    [savedReplyRoutes.list, ENGINEERS],
    [savedReplyRoutes.save, ENGINEERS, { body: { body: 'Check the oil.' } }],
    [savedReplyRoutes.remove, ENGINEERS, on(savedReply)],
    [quoteRoutes.readPhoto, OWNERS_WITH_A_PHOTO, NO_PHOTO],
    [
      quoteRoutes.create,
      THE_OWNER,
      { body: { vehicleId, lines: [{ item: '엔진오일', priceKrw: 1, quantity: 1 }] } },
    ],
    [quoteRoutes.list, OWNERS_AND_ENGINEERS],
    [quoteRoutes.get, THE_OWNER_AND_ENGINEERS, on(quote)],
    [quoteRoutes.review, ENGINEERS, on(quote, { lines: [{ verdict: 'fair' }] })],
    [lookupReportRoutes.create, ANY_OWNER, { body: { plate: '22나2222', correctModel: '레이' } }],
    [lookupReportRoutes.list, OWNERS_AND_ENGINEERS],
    [lookupReportRoutes.get, THE_OWNER_AND_ENGINEERS, on(report)],
    [lookupReportRoutes.fix, ENGINEERS, on(report, AVANTE)],
    [lookupReportRoutes.reject, ENGINEERS, on(secondReport, { reason: 'It is right.' })],
  ];
}

function shopRows({ shopId, vehicleId, booking, secondBooking, enquiry }: Household): Row[] {
  const shop = on({ id: shopId });
  const day = { date: VISIT_DAY };
  const slotStart = slotAt(VISIT_DAY, 14);
  return [
    [shopRoutes.find, ANY_OWNER, { query: { lat: 37.5, lng: 127.03 } }],
    [shopRoutes.districts, ANY_OWNER, { query: { typed: '강남' } }],
    [shopRoutes.get, OWNERS_AND_THE_SHOP, shop],
    [bookingRoutes.days, OWNERS_AND_THE_SHOP, shop],
    [bookingRoutes.slots, OWNERS_AND_THE_SHOP, { ...shop, query: day }],
    [bookingRoutes.list, OWNERS_AND_SHOPS],
    [bookingRoutes.get, BOTH_PARTIES, on(booking)],
    [bookingRoutes.confirm, THE_SHOP, on(booking)],
    [bookingRoutes.complete, '401 403 404 403 409 403', on(booking)],
    [bookingRoutes.decline, THE_SHOP, on(secondBooking, { reason: 'Full' })],
    [bookingRoutes.cancel, BOTH_PARTIES, on(booking, { reason: 'Ill' })],
    [bookingRoutes.create, THE_OWNER, { body: { shopId, vehicleId, slotStart, services: ['점검'] } }],
    [scheduleRoutes.summary, ANY_SHOP],
    [scheduleRoutes.day, ANY_SHOP, { params: day }],
    [scheduleRoutes.setClosed, ANY_SHOP, { params: day, body: { closed: false } }],
    [scheduleRoutes.setBlocked, ANY_SHOP, { body: { slotStart, blocked: false } }],
    [enquiryRoutes.create, THE_OWNER, { body: { shopId, vehicleId, body: 'Open late?' } }],
    [enquiryRoutes.list, OWNERS_AND_SHOPS],
    [enquiryRoutes.unread, OWNERS_AND_SHOPS],
    [enquiryRoutes.get, BOTH_PARTIES, on(enquiry)],
    [enquiryRoutes.reply, BOTH_PARTIES, on(enquiry, { body: 'Thanks.' })],
  ];
}

function communityRows({ post, comment, neighbour }: Household): Row[] {
  return [
    [memberRoutes.rules, ANY_OWNER],
    [memberRoutes.acceptRules, ANY_OWNER],
    [memberRoutes.blocked, ANY_OWNER],
    [memberRoutes.block, ANY_OWNER, on(neighbour)],
    [memberRoutes.unblock, ANY_OWNER, on(neighbour)],
    [postRoutes.list, ANY_OWNER],
    [postRoutes.create, ANY_OWNER, { body: { title: 'Tyres', body: 'Which?' } }],
    [postRoutes.get, ANY_OWNER, on(post)],
    [postRoutes.update, THE_OWNER, on(post, { title: 'Edited' })],
    [commentRoutes.list, ANY_OWNER, on(post)],
    [commentRoutes.create, ANY_OWNER, on(post, { body: 'Me too.' })],
    [commentRoutes.update, THE_OWNER, on(comment, { body: 'Edited' })],
    [commentRoutes.markSolution, THE_OWNER, on(post, { commentId: comment.id })],
    [moderationRoutes.flagPost, ANOTHER_OWNER, on(post, {})],
    [moderationRoutes.flagComment, ANOTHER_OWNER, on(comment, {})],
    [moderationRoutes.queue, ENGINEERS],
    [
      moderationRoutes.decide,
      ENGINEERS,
      { params: { kind: 'post', id: post.id }, body: { decision: 'restore' } },
    ],
  ];
}

function removalRows({ comment, post, quote, question, expense, reading, vehicleId }: Household): Row[] {
  const stamp = { query: { editedAt: NOW } };
  return [
    [commentRoutes.remove, THE_OWNER, on(comment)],
    [postRoutes.remove, THE_OWNER, on(post)],
    [quoteRoutes.remove, THE_OWNER, on(quote)],
    [questionRoutes.remove, THE_OWNER, on(question)],
    [logRoutes.deleteExpense, THE_OWNER, { ...on(expense), ...stamp }],
    [logRoutes.deleteOdometer, THE_OWNER, { ...on(reading), ...stamp }],
    [vehicleRoutes.remove, THE_OWNER, on({ id: vehicleId })],
  ];
}

export const ENDS_THE_SESSION: Route[] = [
  authRoutes.signOut,
  authRoutes.signOutEverywhere,
  accountRoutes.remove,
];

/** In an order in which each request still finds its records. */
export function routeTable(household: Household): Row[] {
  const parts = [accountRows, garageRows, adviceRows, shopRows, communityRows, removalRows];
  return [
    ...parts.flatMap((rowsOf) => rowsOf(household)),
    ...ENDS_THE_SESSION.map((route): Row => [route, SIGNED_IN]),
  ];
}
