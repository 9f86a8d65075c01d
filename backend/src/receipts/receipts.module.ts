import { Module } from '@nestjs/common';
import { LogModule } from '../log/log.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { RecognitionModule } from '../recognition/recognition.module.ts';
import { ReceiptsController } from './receipts.controller.ts';
import { ReceiptsService } from './receipts.service.ts';

@Module({
  imports: [LogModule, PhotosModule, RecognitionModule],
  controllers: [ReceiptsController],
  providers: [ReceiptsService],
})
export class ReceiptsModule {}
