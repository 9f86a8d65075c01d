export const questionErrors = {} as const;
