import { photoIdOf, photoUrlOf } from '@chageun/domain/contracts/photos';
import type { ScannedReceipt } from '@chageun/domain/contracts/receipts';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { LogService } from '../log/log.service.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { RecognitionService } from '../recognition/recognition.service.ts';
import { ReceiptMerchantEntity } from './receipt-merchant.entity.ts';

@Injectable()
export class ReceiptsService {
  constructor(
    private readonly database: DataSource,
    private readonly photos: PhotosService,
    private readonly recognition: RecognitionService,
    private readonly log: LogService,
  ) {}

  async readPhoto(ownerId: string, image: Buffer): Promise<ScannedReceipt> {
    const [{ url }, reading] = await this.photos.storeWhile(ownerId, image, () =>
      this.recognition.readPhoto(image),
    );
    const scanned = { ...reading, receiptImageUrl: url };
    const { businessNumber } = reading;
    if (businessNumber === null) return scanned;

    const ownName = await this.nameGivenBy(ownerId, businessNumber);
    await this.database.manager.insert(ReceiptMerchantEntity, {
      photoId: photoIdOf(url),
      ownerId,
      businessNumber,
      nameRead: ownName ? null : reading.merchant,
    });
    return ownName
      ? { ...scanned, merchant: ownName, confidence: { ...reading.confidence, merchant: 1 } }
      : scanned;
  }

  readText(text: string): ScannedReceipt {
    return { ...this.recognition.readText(text), receiptImageUrl: null };
  }

  /** Learnt from the log itself, so a correction counts whether it was made at review, later or offline. */
  private async nameGivenBy(ownerId: string, businessNumber: string): Promise<string | undefined> {
    const earlier = await this.database.manager.findBy(ReceiptMerchantEntity, { ownerId, businessNumber });
    if (earlier.length === 0) return undefined;
    const namesRead = new Map(earlier.map(({ photoId, nameRead }) => [photoUrlOf(photoId), nameRead]));
    const saved = await this.log.merchantsOfReceipts(ownerId, [...namesRead.keys()]);
    return saved.find(({ receiptImageUrl, merchant }) => merchant !== namesRead.get(receiptImageUrl))
      ?.merchant;
  }
}
