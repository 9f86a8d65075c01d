const SEOUL_OFFSET_MS = 9 * 3_600_000;

export function seoulDate(instant: Date): string {
  return new Date(instant.getTime() + SEOUL_OFFSET_MS).toISOString().slice(0, 10);
}

export function seoulHour(instant: Date): number {
  return new Date(instant.getTime() + SEOUL_OFFSET_MS).getUTCHours();
}
