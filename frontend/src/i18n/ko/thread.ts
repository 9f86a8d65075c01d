import type { thread as english } from '../en/thread';
import type { Korean } from '../words';

export const thread: Korean<typeof english> = {
  addPhoto: '사진 첨부',
  photosNotSent: '올리지 못한 사진이 있어요. 다시 시도하거나 빼 주세요.',
};
