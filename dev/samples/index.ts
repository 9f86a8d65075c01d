import { DataSource } from 'typeorm';
import type { Server } from '../../backend/src/create-server.ts';
import { LOGINS } from '../logins.ts';
import { signInDirectly } from '../people.ts';
import type { MovableClock } from '../stand-ins/movable-clock.ts';
import type { SampleContext } from './context.ts';
import { load as care } from './care.ts';
import { load as community } from './community.ts';
import { load as enquiries } from './enquiries.ts';
import { load as garage } from './garage.ts';
import { load as log } from './log.ts';
import { load as questions } from './questions.ts';
import { load as quotes } from './quotes.ts';
import { load as reports } from './reports.ts';
import { load as shops } from './shops.ts';

// Later ones build on earlier ones.
const LOADERS = [garage, care, log, shops, enquiries, quotes, questions, reports, community];

/** Fills an empty database through a server that is listening. */
export async function loadSamples(app: Server, clock: MovableClock): Promise<void> {
  const context: SampleContext = {
    app,
    database: app.get(DataSource),
    clock,
    now: clock.now(),
    owner: await signInDirectly(app, 'owner', LOGINS.owner),
    engineer: await signInDirectly(app, 'engineer', LOGINS.engineer),
    signIn: (role, details) => signInDirectly(app, role, details),
  };
  for (const load of LOADERS) {
    await load(context);
    clock.reset();
    await context.database.query('DELETE FROM rate_limits');
  }
}
