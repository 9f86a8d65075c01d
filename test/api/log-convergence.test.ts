import { randomUUID } from 'node:crypto';
import { isExpense, logRoutes, type LogEntry } from '@chageun/domain/contracts/log';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pathOf } from '../../dev/api-client.ts';
import { MovableClock } from '../../dev/stand-ins/movable-clock.ts';
import { MemoryApi } from '../memory-api/api.ts';
import { openSession } from '../memory-api/auth.ts';
import { serve } from '../memory-api/log.ts';
import { addCar } from '../support/cars.ts';
import { LogDevice, wireOf, type Fate, type Wire } from '../support/log-device.ts';
import { startTestServer } from '../support/server.ts';

const HOUR_MS = 3_600_000;
const CLOCK_ERRORS_MS = [0, 1_500, -1_500, HOUR_MS, -HOUR_MS, 26_000 * HOUR_MS, -26_000 * HOUR_MS];

const pick = fc.nat(2);
const change = fc.record({
  act: fc.constantFrom('addExpense', 'addReading', 'edit', 'edit', 'edit', 'delete', 'undo'),
  pick,
});
const fates = fc.array(
  fc.constantFrom<Fate>(
    'arrives',
    'arrives',
    'lost',
    'replyLost',
    'doubled',
    'late',
    'unauthorised',
    'busy',
    'breaks',
  ),
  { maxLength: 2 },
);
const event = fc.oneof(
  { weight: 6, arbitrary: change },
  {
    weight: 6,
    arbitrary: fc.record({ act: fc.constant('sync'), fates, meanwhile: fc.option(change, { freq: 2 }) }),
  },
  { weight: 1, arbitrary: fc.record({ act: fc.constant('crash'), afterWrites: fc.nat(3) }) },
  { weight: 1, arbitrary: fc.record({ act: fc.constant('deliverLate') }) },
  {
    weight: 2,
    arbitrary: fc.record({ act: fc.constant('setClock'), errorMs: fc.constantFrom(...CLOCK_ERRORS_MS) }),
  },
);
const story = fc.record({
  wrongClocks: fc.boolean(),
  events: fc.array(fc.tuple(fc.nat(1), event), { minLength: 20, maxLength: 60, size: 'max' }),
});

interface World {
  wire: Wire;
  clock: MovableClock;
  vehicleId: string;
}

/** Every write carries a number of its own, as its amount or km, so the end state says which write won. */
const markOf = (entry: LogEntry) => (isExpense(entry) ? entry.amountKrw : entry.km);
const byId = (entries: LogEntry[]) => new Map(entries.map((entry) => [entry.id, entry]));

async function play({ wire, clock, vehicleId }: World, { wrongClocks, events }) {
  const devices = [new LogDevice(wire, clock), new LogDevice(wire, clock)];
  const undoable = new Map<LogDevice, LogEntry>();
  /** For each entry, its writes in true order. A delete is null. */
  const writes = new Map<string, (number | null)[]>();
  /** Writes that someone had on screen when they edited or deleted the entry. */
  const overruled = new Set<number>();
  const restored = new Set<number>();
  const record = (id: string, mark: number | null) => writes.set(id, [...(writes.get(id) ?? []), mark]);
  let marks = 0;

  async function apply(device: LogDevice, { act, pick }) {
    clock.advance({ seconds: 1 });
    const { book } = device;
    const shown = byId(device.entries).get([...writes.keys()][pick % writes.size]);
    const mark = ++marks;
    const fresh = { vehicleId, date: '2026-05-01', category: 'wash' as const, amountKrw: mark, km: mark };
    if (act === 'addExpense') record((await book.saveExpense(fresh)).id, mark);
    if (act === 'addReading') record((await book.saveReading(fresh, true)).id, mark);
    if (act === 'undo' && undoable.has(device)) {
      const entry = await book.restore(undoable.get(device)!);
      undoable.delete(device);
      restored.add(markOf(entry));
      record(entry.id, markOf(entry));
    }
    if (!shown || (act !== 'edit' && act !== 'delete')) return;
    overruled.add(markOf(shown));
    record(shown.id, act === 'edit' ? mark : null);
    if (act === 'delete') undoable.set(device, await book.remove(shown));
    else if (isExpense(shown)) await book.saveExpense({ ...shown, amountKrw: mark });
    else await book.saveReading({ ...shown, km: mark }, true);
  }

  for (const [which, happening] of events) {
    const device = devices[which];
    if (happening.act === 'sync') {
      device.meanwhile = happening.meanwhile ? () => apply(device, happening.meanwhile) : undefined;
      await device.sync(...happening.fates);
      device.meanwhile = undefined;
      // A 401 ends the session, and the next sign-in starts from what is on disk.
      if (happening.fates.includes('unauthorised')) await device.restart();
    } else if (happening.act === 'crash') {
      device.writesLeft = happening.afterWrites;
      await device.sync();
      await device.restart();
    } else if (happening.act === 'deliverLate') await device.deliverLate();
    else if (happening.act === 'setClock') device.clockErrorMs = wrongClocks ? happening.errorMs : 0;
    else await apply(device, happening);
  }

  for (const device of devices) await device.sync();
  for (const device of devices) await device.deliverLate();
  const pulls = [await wire(logRoutes.listExpenses, {}), await wire(logRoutes.listOdometer, {})];
  const onServer = byId(pulls.flatMap(({ body }) => body.items));
  for (const device of devices) {
    await device.sync();
    expect(device.snapshot).toMatchObject({ failure: null, complete: true });
    expect(device.snapshot.unsent.size).toBe(0);
    expect(device.entries).toHaveLength(onServer.size);
    expect(byId(device.entries)).toEqual(onServer);
    await device.restart();
    expect(byId(device.entries)).toEqual(onServer);
  }

  expect([...writes.keys()]).toEqual(expect.arrayContaining([...onServer.keys()]));
  for (const [id, made] of writes) {
    const winner = onServer.has(id) ? markOf(onServer.get(id)!) : null;
    expect(wrongClocks ? made : [made.at(-1)]).toContain(winner);
    if (winner !== null && !restored.has(winner)) expect([...overruled]).not.toContain(winner);
  }
}

test('two devices on a bad network converge and lose nothing, against the real server', async () => {
  const server = await startTestServer();
  server.clock.set('2026-06-01T00:00:00Z');
  try {
    const property = fc.asyncProperty(story, async (told) => {
      const owner = await server.signIn();
      await play({ wire: wireOf(owner), clock: server.clock, vehicleId: (await addCar(owner)).id }, told);
    });
    await fc.assert(property, { seed: 4, numRuns: 12, endOnFailure: true });
  } finally {
    await server.close();
  }
});

test('and over many more stories against the same rule in memory', async () => {
  const property = fc.asyncProperty(story, async (told) => {
    const [api, clock, vehicleId] = [new MemoryApi(), new MovableClock(), randomUUID()];
    clock.set('2026-06-01T00:00:00Z');
    serve(api, () => clock.now());
    const { token, user } = openSession(api, {});
    api.table('vehicles').set(vehicleId, { ownerId: user.id });
    const wire: Wire = async (route, { params, query, body }) => {
      const { status, data } = api.handle({
        method: route.method,
        path: pathOf(route, { params }),
        token,
        query,
        body,
      });
      return { status, body: data };
    };
    await play({ wire, clock, vehicleId }, told);
  });
  await fc.assert(property, { seed: 12, numRuns: 500 });
});
