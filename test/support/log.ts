import { randomUUID } from 'node:crypto';
import { logRoutes, type Expense, type OdometerEntry } from '@chageun/domain/contracts/log';
import type { RequestOf } from '@chageun/domain/contracts/route';
import type { Person } from '../../dev/people.ts';

type Fields<Route extends 'putExpense' | 'putOdometer'> = Partial<
  RequestOf<(typeof logRoutes)[Route]>['body']
> & {
  vehicleId: string;
  id?: string;
};

const LONG_AGO = { date: '2024-03-10', editedAt: '2024-03-10T00:00:00.000Z' };

export function expenseRequest({ id = randomUUID(), ...fields }: Fields<'putExpense'>) {
  return { params: { id }, body: { ...LONG_AGO, category: 'fuel' as const, amountKrw: 50_000, ...fields } };
}

export function readingRequest({ id = randomUUID(), ...fields }: Fields<'putOdometer'>) {
  return { params: { id }, body: { ...LONG_AGO, km: 42_000, ...fields } };
}

export async function addExpense(owner: Person, fields: Fields<'putExpense'>) {
  return (await owner.call(logRoutes.putExpense, expenseRequest(fields))) as Expense;
}

export async function addReading(owner: Person, fields: Fields<'putOdometer'>) {
  return (await owner.call(logRoutes.putOdometer, readingRequest(fields))) as OdometerEntry;
}
