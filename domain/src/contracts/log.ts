import { z } from 'zod';

export const expenseCategorySchema = z.enum([
  'fuel',
  'charging',
  'maintenance',
  'repair',
  'insurance',
  'tax',
  'parking',
  'toll',
  'wash',
  'other',
]);
export type ExpenseCategory = z.infer<typeof expenseCategorySchema>;

export const quantityUnitSchema = z.enum(['L', 'kWh']);
export type QuantityUnit = z.infer<typeof quantityUnitSchema>;

export const logErrors = {} as const;
