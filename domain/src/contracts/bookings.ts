export const bookingErrors = {} as const;
