import type { reports as english } from '../en/reports';
import type { Korean } from '../words';

export const reports: Korean<typeof english> = {};
