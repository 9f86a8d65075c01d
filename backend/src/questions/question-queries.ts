import type { Question } from '@chageun/domain/contracts/questions';
import type { EntityManager } from 'typeorm';
import type { Account } from '../common/account.ts';
import { notFound } from '../common/api-error.ts';
import { isoInstant } from '../database/select-page.ts';
import { QuestionEntity } from './question.entity.ts';

export const SUMMARY_COLUMNS = `
  q.id, q.vehicle_id AS "vehicleId", q.category, q.status, q.car, left(q.body, 140) AS excerpt,
  q.danger_signs AS "dangerSigns", q.urgency, q.cause, q.resolution, q.unread,
  ${isoInstant('q.waiting_since')} AS "waitingSince", ${isoInstant('q.first_answered_at')} AS "firstAnsweredAt",
  ${isoInstant('q.created_at')} AS "createdAt", ${isoInstant('q.updated_at')} AS "updatedAt"`;

/** Engineers see every question, and anyone else only their own. */
export function visibleTo(viewer: Account): { ownerId?: string } {
  return viewer.role === 'engineer' ? {} : { ownerId: viewer.id };
}

export async function lockQuestion(
  manager: EntityManager,
  viewer: Account,
  id: string,
): Promise<QuestionEntity> {
  const question = await manager.findOne(QuestionEntity, {
    where: { id, ...visibleTo(viewer) },
    lock: { mode: 'pessimistic_write' },
  });
  if (!question) throw notFound('question');
  return question;
}

/** One statement, so that a poll never sees a status without the message that caused it. */
export async function selectThread(
  manager: EntityManager,
  viewer: Account,
  id: string,
  now: Date,
): Promise<Question> {
  const [question] = await manager.query<Question[]>(
    `SELECT ${SUMMARY_COLUMNS}, q.body, q.images, q.occasions, q.onset, q.lamps, q.mileage_km AS "mileageKm",
       q.recent_work AS "recentWork", q.closed_by AS "closedBy",
       (SELECT json_build_object('engineerId', u.id, 'engineerName', u.display_name, 'until', ${isoInstant('q.claimed_until')})
        FROM users u WHERE u.id = q.claimed_by AND q.claimed_until > $3) AS claim,
       (SELECT coalesce(json_agg(message), '[]') FROM (
          SELECT m.id, m.author_id AS "authorId", m.author_role AS "authorRole", nullif(u.display_name, '') AS "authorName",
            m.body, m.images, m.urgency, m.cause, m.service_items AS "serviceItems", m.helpful, ${isoInstant('m.at')} AS at
          FROM question_messages m LEFT JOIN users u ON u.id = m.author_id AND m.author_role = 'engineer'
          WHERE m.question_id = q.id ORDER BY m.position
        ) message) AS messages
     FROM questions q WHERE q.id = $1 AND q.owner_id = coalesce($2, q.owner_id)`,
    [id, visibleTo(viewer).ownerId ?? null, now],
  );
  if (!question) throw notFound('question');
  return question;
}
