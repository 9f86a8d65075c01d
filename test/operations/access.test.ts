import { afterAll, beforeAll, expect, test } from 'vitest';
import { ServedRoutesService } from '../../backend/src/about/served-routes.service.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { type Household, MARK, moveIn, PLATE } from './support/household.ts';
import { ENDS_THE_SESSION, routeTable } from './support/route-table.ts';

let server: TestServer;
let household: Household;
beforeAll(async () => {
  server = await startTestServer();
  household = await moveIn(server);
});
afterAll(() => server.close());

test('the table holds every route that is served', () => {
  const listed = routeTable(household).map(([route]) => route);
  const forgotten = server.app
    .get(ServedRoutesService)
    .all()
    .filter((route) => !listed.includes(route));
  expect(forgotten.map(({ method, path }) => `${method} ${path}`)).toEqual([]);
});

test("every route answers each caller as the table says, and shows none of them another's records", async () => {
  const everything = [MARK.private, MARK.engineers, MARK.shop, PLATE];
  const callers = [
    { person: null, mustNotSee: everything },
    { person: await server.signIn(), mustNotSee: everything },
    { person: household.otherShop, mustNotSee: everything },
    { person: household.engineer, mustNotSee: [MARK.private, MARK.shop] },
    { person: household.shop, mustNotSee: [MARK.private, MARK.engineers] },
    { person: household.owner, mustNotSee: [] },
  ];
  for (const [route, expected, request] of routeTable(household)) {
    const answers = [];
    for (const caller of callers) {
      const { status, body } = await (caller.person ?? server).attempt(route, request);
      const seen = caller.mustNotSee.filter((mark) => JSON.stringify(body ?? null).includes(mark));
      answers.push([status < 300 ? 'ok' : status, ...seen].join(', showing '));
      if (caller.person && ENDS_THE_SESSION.includes(route)) {
        const { role, authId } = caller.person.user;
        caller.person = await server.signIn(role, { identifier: authId });
      }
    }
    expect.soft(answers.join(' '), `${route.method} ${route.path}`).toBe(expected);
  }
});
