import type { Role } from '@chageun/domain/contracts/common';
import type { DataSource } from 'typeorm';
import type { Server } from '../../backend/src/create-server.ts';
import type { Person, PersonDetails } from '../people.ts';
import type { MovableClock } from '../stand-ins/movable-clock.ts';

/** What each feature's sample loader gets. Samples go in through the API, so they obey its rules. */
export interface SampleContext {
  app: Server;
  database: DataSource;
  /** Set it to date a record in the past. It follows real time again for the next loader. */
  clock: MovableClock;
  /** The real time at which loading began. */
  now: Date;
  owner: Person;
  engineer: Person;
  signIn: (role: Role, details: PersonDetails) => Promise<Person>;
}
