export const vehicleErrors = {} as const;
