export const LIMITS = {
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 50_000_000,
  photosPerRecord: 5,
  jsonBytes: 1024 * 1024,
  textLength: 5_000,
  nameLength: 100,
  quoteLines: 50,
  carsPerOwner: 50,
  logEntriesPerCar: 50_000,
  importBytes: 1024 * 1024 * 1024,
  amountKrw: 100_000_000,
  odometerKm: 2_000_000,
} as const;
