/** Makers sell next year's model during this one. */
export function latestModelYear(today: string): number {
  return Number(today.slice(0, 4)) + 1;
}
