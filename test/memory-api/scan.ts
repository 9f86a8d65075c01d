import { randomUUID } from 'node:crypto';
import { photoRoutes, photoUrlOf } from '@chageun/domain/contracts/photos';
import { receiptRoutes } from '@chageun/domain/contracts/receipts';
import type { ReceiptReading } from '@chageun/domain/contracts/recognition';
import type { MemoryApi } from './api.ts';

export const SAMPLE_RECEIPT: ReceiptReading = {
  outcome: 'read',
  date: '2025-10-26',
  merchant: '늘봄주유소',
  amountKrw: 71_000,
  category: 'fuel',
  quantity: 41.765,
  unit: 'L',
  odometerKm: null,
  confidence: {
    date: 0.95,
    merchant: 0.8,
    amountKrw: 0.99,
    category: 0.95,
    quantity: 0.45,
    unit: 0.9,
    odometerKm: 0,
  },
  regions: { quantity: { x: 0.3, y: 0.53, width: 0.16, height: 0.04 } },
  turnDegrees: 0,
  businessNumber: '123-45-67891',
  items: ['휘발유'],
};

export function serve(api: MemoryApi): void {
  api.on(photoRoutes.upload, () => ({ url: photoUrlOf(randomUUID()), width: 600, height: 900 }));
  api.on(receiptRoutes.readPhoto, () => ({ ...SAMPLE_RECEIPT, receiptImageUrl: photoUrlOf(randomUUID()) }));
  api.on(receiptRoutes.readText, () => ({ ...SAMPLE_RECEIPT, regions: {}, receiptImageUrl: null }));
}
