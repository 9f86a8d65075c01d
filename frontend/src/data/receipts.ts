import { receiptRoutes, type ScannedReceipt } from '@chageun/domain/contracts/receipts';
import { device } from '../device';
import { call, type CallOptions } from './client';

export async function readReceiptPhoto(uri: string, options: CallOptions): Promise<ScannedReceipt> {
  return call(receiptRoutes.readPhoto, {}, { ...options, form: await device().camera.asUpload(uri) });
}

export function readCardMessages(text: string): Promise<ScannedReceipt> {
  return call(receiptRoutes.readText, { body: { text } });
}
