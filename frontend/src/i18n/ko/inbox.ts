import type { inbox as english } from '../en/inbox';
import type { Korean } from '../words';

export const inbox: Korean<typeof english> = {};
