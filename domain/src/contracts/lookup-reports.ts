export const lookupReportErrors = {} as const;
