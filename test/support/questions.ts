import { questionRoutes } from '@chageun/domain/contracts/questions';
import { addCar } from './cars.ts';
import type { Person, TestServer } from './server.ts';

export const SQUEAL = '브레이크를 밟으면 앞쪽에서 끼익 소리가 나요.';

/** An owner with a car, and a short way to ask about it. */
export async function askingOwner(server: TestServer, details = {}) {
  const owner = await server.signIn('owner', details);
  const car = await addCar(owner);
  const ask = (changes = {}) =>
    owner.call(questionRoutes.create, {
      body: { vehicleId: car.id, category: 'brakes', body: SQUEAL, ...changes },
    });
  return { owner, car, ask };
}

export function reply(author: Person, { id }: { id: string }, changes = {}) {
  return author.call(questionRoutes.reply, {
    params: { id },
    body: { body: '점검을 받아 보세요.', ...changes },
  });
}

export function threadOf(viewer: Person, { id }: { id: string }) {
  return viewer.call(questionRoutes.get, { params: { id } });
}
