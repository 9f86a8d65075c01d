import type { QuoteReading, ReceiptReading } from '@chageun/domain/contracts/recognition';
import { Engine } from './engine.ts';
import { UnreadableImageError } from './vision/grey-image.ts';

export type Task =
  | { kind: 'receipt'; photo: Uint8Array; today: string }
  | { kind: 'quote'; photo: Uint8Array }
  | { kind: 'warmUp' };

/** Empty when the photo cannot be decoded. */
export interface Answer {
  receipt?: ReceiptReading;
  quote?: QuoteReading;
}

const opening = Engine.open(Number(process.argv[2]));

async function perform(task: Task): Promise<Answer> {
  const engine = await opening;
  try {
    if (task.kind === 'receipt') return { receipt: await engine.readReceipt(task.photo, task.today) };
    if (task.kind === 'quote') return { quote: await engine.readQuote(task.photo) };
  } catch (error) {
    // Any other fault ends this process, and the pool starts a clean one.
    if (!(error instanceof UnreadableImageError)) throw error;
  }
  return {};
}

process.on('message', (task: Task) => void perform(task).then((answer) => process.send?.(answer)));
// Signals reach the whole process group, but the server finishes its requests before it stops us.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
