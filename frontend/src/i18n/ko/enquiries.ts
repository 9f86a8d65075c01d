import type { enquiries as english } from '../en/enquiries';
import type { Korean } from '../words';

export const enquiries: Korean<typeof english> = {};
