import type { community as english } from '../en/community';
import type { Korean } from '../words';

export const community: Korean<typeof english> = {};
