import { Module } from '@nestjs/common';
import { RecognitionService } from './recognition.service.ts';

@Module({ providers: [RecognitionService], exports: [RecognitionService] })
export class RecognitionModule {}
