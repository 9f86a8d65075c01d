import type { QuoteReading, ReceiptReading } from '@chageun/domain/contracts/recognition';
import { seoulDate } from '@chageun/domain/rules/seoul-time';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ApiError } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { readPastedText } from './fields/card-messages.ts';
import { toReading } from './fields/receipt.ts';
import { PoolBusyError } from './pool/process-pool.ts';
import { WorkerLostError } from './pool/worker-process.ts';
import { Recogniser } from './recogniser.ts';

const RETRY_AFTER_SECONDS = 5;

@Injectable()
export class RecognitionService implements OnApplicationShutdown {
  private readonly recogniser = new Recogniser();

  constructor(private readonly clock: Clock) {}

  warmUp(): Promise<void> {
    return this.recogniser.warmUp();
  }

  readPhoto(photo: Uint8Array, signal?: AbortSignal): Promise<ReceiptReading> {
    return orRefusal(this.recogniser.readReceipt(photo, this.today(), signal));
  }

  readQuote(photo: Uint8Array, signal?: AbortSignal): Promise<QuoteReading> {
    return orRefusal(this.recogniser.readQuote(photo, signal));
  }

  readText(text: string): ReceiptReading {
    return toReading(readPastedText(text, this.today()));
  }

  onApplicationShutdown(): Promise<void> {
    return this.recogniser.close();
  }

  private today(): string {
    return seoulDate(this.clock.now());
  }
}

async function orRefusal<Reading>(pending: Promise<Reading | undefined>): Promise<Reading> {
  const reading = await pending.catch((cause: unknown) => {
    if (!(cause instanceof PoolBusyError || cause instanceof WorkerLostError)) throw cause;
    throw new ApiError('unavailable', 'Photos cannot be read just now; try again shortly', {
      retryAfterSeconds: cause instanceof PoolBusyError ? RETRY_AFTER_SECONDS : undefined,
      cause,
    });
  });
  if (!reading) throw new ApiError('photo_unreadable', 'The photo is damaged or incomplete');
  return reading;
}
