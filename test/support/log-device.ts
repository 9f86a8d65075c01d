import { randomUUID } from 'node:crypto';
import type { Person } from '../../dev/people.ts';
import { RequestFailure } from '../../frontend/src/data/failure.ts';
import { LogBook, type LogSnapshot } from '../../frontend/src/data/log/logBook.ts';

/** What the network does to one request. A `late` one fails now and reaches the server when `deliverLate` says. */
export type Fate = 'arrives' | 'lost' | 'replyLost' | 'doubled' | 'late' | 'unauthorised' | 'busy' | 'breaks';

export type Wire = (route, request) => Promise<{ status: number; body }>;

export function wireOf(person: Person): Wire {
  return (route, request) => person.attempt(route, request);
}

const REFUSALS = {
  lost: new RequestFailure('network'),
  late: new RequestFailure('timeout'),
  unauthorised: new RequestFailure('unauthenticated', 401),
  busy: new RequestFailure('rate_limited', 429),
  breaks: new RequestFailure('internal', 500),
};

/** The app's real sync engine, on a disk, network and clock that a test controls. */
export class LogDevice {
  book!: LogBook;
  snapshot!: LogSnapshot;
  readonly disk = new Map<string, string>();
  /** The fates of the next requests. Later ones arrive. */
  fates: Fate[] = [];
  /** How far off the clock still is after the app's own correction. */
  clockErrorMs = 0;
  /** The disk fails once it has taken this many more writes. */
  writesLeft = Infinity;
  /** Runs once, while the next request waits for its reply. */
  meanwhile?: () => Promise<unknown>;
  private readonly late: (() => Promise<unknown>)[] = [];

  constructor(
    private readonly wire: Wire,
    private readonly clock: { now(): Date },
  ) {
    this.restart();
  }

  get entries() {
    return [...(this.snapshot?.cars.values() ?? [])].flatMap(({ expenses, readings }) => [
      ...expenses,
      ...readings,
    ]);
  }

  restart() {
    this.writesLeft = Infinity;
    const written = async (change: () => unknown) => {
      if (this.writesLeft-- <= 0) throw new Error('The disk failed');
      change();
    };
    this.book = new LogBook({
      storage: {
        getItem: async (key) => this.disk.get(key) ?? null,
        keys: async () => [...this.disk.keys()],
        setItem: (key, value) => written(() => this.disk.set(key, value)),
        removeItem: (key) => written(() => this.disk.delete(key)),
      },
      call: (route, request) => this.send(() => this.wire(route, request)),
      serverNowMs: () => this.clock.now().getTime() + this.clockErrorMs,
      newId: randomUUID,
      onChange: (snapshot) => (this.snapshot = snapshot),
    });
    return this.book.find('');
  }

  async sync(...fates: Fate[]) {
    this.fates = fates;
    await this.book.sync();
  }

  /** Newest first, so that they also arrive out of order. */
  async deliverLate() {
    for (const deliver of this.late.splice(0).reverse()) await deliver();
  }

  private async send(deliver: () => ReturnType<Wire>) {
    const fate = this.fates.shift() ?? 'arrives';
    if (fate === 'late') this.late.push(deliver);
    if (fate in REFUSALS) throw REFUSALS[fate];
    const { status, body } = await deliver();
    if (fate === 'doubled') this.late.push(deliver);
    const { meanwhile } = this;
    this.meanwhile = undefined;
    await meanwhile?.();
    if (fate === 'replyLost') throw REFUSALS.lost;
    if (status >= 400) throw new RequestFailure(body.code, status);
    return body;
  }
}
