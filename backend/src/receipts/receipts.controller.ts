import { receiptRoutes, type ScannedReceipt } from '@chageun/domain/contracts/receipts';
import type { InputOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { UploadedImage } from '../common/uploaded-image.ts';
import { ReceiptsService } from './receipts.service.ts';

@Controller()
export class ReceiptsController {
  constructor(private readonly receipts: ReceiptsService) {}

  @Handles(receiptRoutes.readPhoto)
  readPhoto(@Caller() caller: Account, @UploadedImage() image: Buffer): Promise<ScannedReceipt> {
    return this.receipts.readPhoto(caller.id, image);
  }

  @Handles(receiptRoutes.readText)
  readText(@Input() { body }: InputOf<typeof receiptRoutes.readText>): ScannedReceipt {
    return this.receipts.readText(body.text);
  }
}
