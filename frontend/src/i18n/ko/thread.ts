import type { thread as english } from '../en/thread';
import type { Korean } from '../words';

export const thread: Korean<typeof english> = {};
