export const photoErrors = {} as const;
