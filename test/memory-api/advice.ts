import { randomUUID } from 'node:crypto';
import { carSpecSchema } from '@chageun/domain/contracts/catalogue';
import {
  type Notification,
  type NotificationKind,
  notificationRoutes,
} from '@chageun/domain/contracts/notifications';
import { queueRoutes, type SavedReply, savedReplyRoutes } from '@chageun/domain/contracts/question-queue';
import { type CarContext, type Question, questionRoutes } from '@chageun/domain/contracts/questions';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { dangerSignsIn } from '@chageun/domain/rules/safety';
import { type MemoryApi, refuse } from './api.ts';

const contextOf = (vehicle: Vehicle): CarContext => ({
  car: carSpecSchema.parse(vehicle),
  mileageKm: vehicle.startOdometerKm,
  recentWork: [],
});

export function addQuestion(
  api: MemoryApi,
  vehicle: Vehicle,
  asked: Partial<Question> & { body: string },
): Question {
  const at = new Date().toISOString();
  const question: Question = {
    ...contextOf(vehicle),
    id: randomUUID(),
    vehicleId: vehicle.id,
    category: 'brakes',
    status: 'open',
    excerpt: asked.body,
    dangerSigns: dangerSignsIn(asked.body, asked.lamps),
    images: [],
    occasions: [],
    onset: null,
    lamps: [],
    messages: [],
    urgency: null,
    cause: null,
    resolution: null,
    claim: null,
    closedBy: null,
    unread: false,
    firstAnsweredAt: null,
    waitingSince: at,
    createdAt: at,
    updatedAt: at,
    ...asked,
  };
  api.table<Question>('questions').set(question.id, question);
  return question;
}

function serveQuestions(api: MemoryApi): void {
  const questions = api.table<Question>('questions');
  const vehicle = (id: string): Vehicle => api.table<Vehicle>('vehicles').get(id) ?? refuse('not_found');
  const find = ({ id }: { id: string }): Question => questions.get(id) ?? refuse('not_found');
  const where = (wanted: (question: Question) => boolean): Question[] =>
    [...questions.values()].filter(wanted);

  api.on(questionRoutes.preview, ({ query }) => ({
    ...contextOf(vehicle(query.vehicleId)),
    usualWaitMinutes: null,
  }));
  api.on(questionRoutes.create, ({ body }) => addQuestion(api, vehicle(body.vehicleId), body));
  api.on(questionRoutes.list, () => ({ items: [...questions.values()], nextCursor: null }));
  api.on(questionRoutes.unread, () => ({ count: where(({ unread }) => unread).length }));
  api.on(questionRoutes.get, ({ params }) => find(params));
  api.on(questionRoutes.markRead, ({ params }) => Object.assign(find(params), { unread: false }));
  api.on(questionRoutes.reply, ({ params, body }, caller) => {
    const question = find(params);
    question.status = caller.role === 'engineer' ? 'answered' : 'open';
    question.messages.push({
      id: randomUUID(),
      ...body,
      cause: body.cause || null,
      authorId: caller.id,
      authorRole: caller.role,
      authorName: null,
      serviceItems: [],
      helpful: false,
      at: new Date().toISOString(),
    });
    return question;
  });
  api.on(questionRoutes.markHelpful, ({ params, body }) => {
    const question = find(params);
    Object.assign(question.messages.find(({ id }) => id === params.messageId) ?? refuse('not_found'), body);
    return question;
  });
  api.on(questionRoutes.close, ({ params, body }, { role }) =>
    Object.assign(find(params), {
      status: 'closed' as const,
      closedBy: role,
      resolution: body.resolution || null,
    }),
  );
  api.on(questionRoutes.remove, ({ params }) => void questions.delete(params.id));

  api.on(queueRoutes.list, ({ query }) => ({
    items: where(({ status }) => (status === 'open') !== (query.view === 'done')),
    nextCursor: null,
  }));
  api.on(queueRoutes.counts, () => ({ waiting: where(({ status }) => status === 'open').length, mine: 0 }));
  api.on(queueRoutes.earlier, () => ({ items: [] }));
  api.on(queueRoutes.claim, ({ params }, { id, displayName }) =>
    Object.assign(find(params), {
      claim: { engineerId: id, engineerName: displayName, until: new Date().toISOString() },
    }),
  );
  api.on(queueRoutes.release, ({ params }) => Object.assign(find(params), { claim: null }));
}

function serveSavedReplies(api: MemoryApi): void {
  const replies = api.table<SavedReply>('saved-replies');

  api.on(savedReplyRoutes.list, () => ({ items: [...replies.values()] }));
  api.on(savedReplyRoutes.save, ({ body }) => {
    const reply = { id: randomUUID(), ...body };
    replies.set(reply.id, reply);
    return reply;
  });
  api.on(savedReplyRoutes.remove, ({ params }) => void replies.delete(params.id));
}

function serveNotifications(api: MemoryApi): void {
  const all = (): Notification[] => [...api.table<Notification>('notifications').values()];
  let muted: NotificationKind[] = [];

  api.on(notificationRoutes.list, () => ({ items: all(), nextCursor: null }));
  api.on(notificationRoutes.unread, () => ({ count: all().filter(({ read }) => !read).length }));
  api.on(notificationRoutes.markRead, ({ body }) => {
    for (const notification of all()) notification.read ||= (body.id ?? notification.id) === notification.id;
  });
  api.on(notificationRoutes.preferences, () => ({ muted }));
  api.on(notificationRoutes.setPreference, ({ params, body }) => {
    muted = body.enabled ? muted.filter((kind) => kind !== params.kind) : [...muted, params.kind];
    return { muted };
  });
  api.on(
    notificationRoutes.registerDevice,
    ({ body }, caller) => void api.table('devices').set(body.token, caller.id),
  );
}

export function serve(api: MemoryApi): void {
  serveQuestions(api);
  serveSavedReplies(api);
  serveNotifications(api);
}
