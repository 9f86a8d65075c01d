import type { Page } from '@chageun/domain/contracts/common';
import {
  MOST_COUNTED,
  type QueueCounts,
  type QueueQuery,
  type QueueView,
} from '@chageun/domain/contracts/question-queue';
import type { Question, QuestionSummary } from '@chageun/domain/contracts/questions';
import { searchGrams, searchTerms } from '@chageun/domain/rules/word-search';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { Account } from '../common/account.ts';
import { Clock } from '../common/clock.ts';
import { selectPage, SqlValues } from '../database/select-page.ts';
import { SUMMARY_COLUMNS } from './question-queries.ts';
import { claimed, UNCLAIMED } from './question-state.ts';
import { QuestionsService } from './questions.service.ts';

const WAIT_SAMPLE = { days: 7, least: 5, most: 200 };
const EARLIER_THREADS = 10;

@Injectable()
export class QueueService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly questions: QuestionsService,
  ) {}

  list(
    engineerId: string,
    { view, category, only, search = '', cursor }: QueueQuery,
  ): Promise<Page<QuestionSummary>> {
    const values = new SqlValues();
    const terms = searchTerms(search);
    return selectPage(this.database.manager, {
      columns: SUMMARY_COLUMNS,
      from: 'questions q',
      where: [
        this.inView(view, engineerId, values),
        category && `q.category = ${values.add(category)}`,
        only === 'safety' && `q.danger_signs <> '{}'`,
        only === 'answered_by_me' && `q.answered_by = ${values.add(engineerId)}`,
        terms.length > 0 && `q.search_grams @> ${values.add(terms.flatMap(searchGrams))}`,
        ...terms.map((term) => `strpos(q.search_text, ${values.add(term)}) > 0`),
      ],
      values,
      orderBy: [view === 'done' ? 'q.updated_at' : 'q.queued_at', 'q.id'],
      oldestFirst: view !== 'done',
      size: 30,
      cursor,
    });
  }

  async counts(engineerId: string): Promise<QueueCounts> {
    const values = new SqlValues();
    // The order keeps the planner on the index of open questions, however many are done.
    const count = (view: QueueView): string =>
      `(SELECT count(*)::integer FROM (SELECT FROM questions q WHERE ${this.inView(view, engineerId, values)}
        ORDER BY q.queued_at LIMIT ${MOST_COUNTED}) counted) AS ${view}`;
    const [counts] = await this.database.query<[QueueCounts]>(
      `SELECT ${count('waiting')}, ${count('mine')}`,
      values.list,
    );
    return counts;
  }

  /** The median wait for a first answer lately, or null when too few answers say so. */
  async usualWaitMinutes(): Promise<number | null> {
    const [wait] = await this.database.query<{ minutes: number }[]>(
      `SELECT ceil(extract(epoch FROM percentile_cont(0.5) WITHIN GROUP (ORDER BY waited)) / 60)::integer AS minutes
       FROM (
         SELECT first_answered_at - created_at AS waited FROM questions
         WHERE first_answered_at > $1::timestamptz - make_interval(days => $2) ORDER BY first_answered_at DESC LIMIT $3
       ) answered HAVING count(*) >= $4`,
      [this.clock.now(), WAIT_SAMPLE.days, WAIT_SAMPLE.most, WAIT_SAMPLE.least],
    );
    return wait?.minutes ?? null;
  }

  earlier(id: string): Promise<QuestionSummary[]> {
    return this.database.query(
      `SELECT ${SUMMARY_COLUMNS} FROM questions q JOIN questions asked USING (vehicle_id)
       WHERE asked.id = $1 AND q.created_at < asked.created_at ORDER BY q.created_at DESC LIMIT $2`,
      [id, EARLIER_THREADS],
    );
  }

  claim(engineer: Account, id: string): Promise<Question> {
    return this.questions.change(engineer, id, (question, now) => claimed(question, engineer.id, now));
  }

  release(engineer: Account, id: string): Promise<Question> {
    return this.questions.change(engineer, id, ({ claimedBy }) =>
      claimedBy === engineer.id ? UNCLAIMED : {},
    );
  }

  /** "Waiting" is all that this engineer could answer now. "Mine" is the part that they claimed or answered before. */
  private inView(view: QueueView, engineerId: string, values: SqlValues): string {
    if (view === 'done') return `q.status <> 'open'`;
    const me = values.add(engineerId);
    const free = `(q.claimed_by IS NULL OR q.claimed_until <= ${values.add(this.clock.now())})`;
    if (view === 'waiting') return `q.status = 'open' AND (q.claimed_by = ${me} OR ${free})`;
    return `q.status = 'open' AND ((q.claimed_by = ${me} AND NOT ${free}) OR (q.answered_by = ${me} AND ${free}))`;
  }
}
