import { randomUUID } from 'node:crypto';
import { logRoutes } from '@chageun/domain/contracts/log';
import type { Person } from '../../../dev/people.ts';

const WRITERS = 8;
const SAVED_BEFORE_FAULT = 30;

export function saveExpense(owner: Person, vehicleId: string, id: string = randomUUID()) {
  const body = {
    vehicleId,
    date: '2025-10-26',
    category: 'wash',
    amountKrw: 10_000,
    editedAt: '2025-10-26T01:00:00Z',
  };
  return owner.attempt(logRoutes.putExpense, { params: { id }, body });
}

export async function storedExpenseIds(owner: Person, vehicleId: string) {
  const { items } = await owner.call(logRoutes.listExpenses, { query: { vehicleId } });
  return items.map(({ id }) => id);
}

/** Saves expenses from several devices at once, and brings the fault about while they are in flight. */
export async function writeThrough(fault: () => unknown, owner: Person, vehicleId: string) {
  const acknowledged: string[] = [];
  const failed: { id: string; code: string | undefined }[] = [];
  let struck: Promise<unknown> | undefined;
  let isOver = false;
  const keepWriting = async () => {
    while (!isOver) {
      const id = randomUUID();
      const answer = await saveExpense(owner, vehicleId, id).catch(() => undefined);
      if (answer?.status !== 200) return void failed.push({ id, code: answer?.body.code });
      acknowledged.push(id);
      if (acknowledged.length >= SAVED_BEFORE_FAULT)
        struck ??= Promise.resolve(fault()).then(() => (isOver = true));
    }
  };
  await Promise.all(Array.from({ length: WRITERS }, keepWriting));
  await struck;
  return { acknowledged, failed };
}
