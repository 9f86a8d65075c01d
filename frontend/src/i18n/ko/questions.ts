import type { questions as english } from '../en/questions';
import type { Korean } from '../words';

export const questions: Korean<typeof english> = {};
