import { existsSync } from 'node:fs';
import { DataSource } from 'typeorm';
import type { Server } from '../../backend/src/create-server.ts';
import { LOGINS } from '../logins.ts';
import { signInDirectly } from '../people.ts';
import type { MovableClock } from '../stand-ins/movable-clock.ts';
import type { SampleContext } from './context.ts';

// Later ones build on earlier ones.
const FEATURES = ['garage', 'care', 'log', 'shops', 'quotes', 'questions', 'reports', 'community'];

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
  for (const feature of FEATURES) {
    const file = new URL(`${feature}.ts`, import.meta.url);
    if (!existsSync(file)) continue;
    try {
      const { load } = (await import(file.href)) as { load: (context: SampleContext) => Promise<void> };
      await load(context);
    } catch (error) {
      console.error(`SAMPLES FAILED: ${feature}`, error);
    }
    clock.reset();
    await context.database.query('DELETE FROM rate_limits');
  }
}
