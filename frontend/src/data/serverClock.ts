import { device } from '../device';

const STORAGE_KEY = 'server-offset';

// The Date header has whole seconds and arrives late, so a smaller difference is noise.
const NOISE_MS = 2_000;

let offsetMs = 0;

/** What to add to the device's time to get the server's, as last known. */
export function serverOffsetMs(): number {
  return offsetMs;
}

export function noteServerTime(dateHeader: string): void {
  const measured = Date.parse(dateHeader) - Date.now();
  if (Number.isNaN(measured)) return;
  const corrected = Math.abs(measured) < NOISE_MS ? 0 : measured;
  if (Math.abs(corrected - offsetMs) < NOISE_MS) return;
  offsetMs = corrected;
  void device().storage.setItem(STORAGE_KEY, String(offsetMs));
}

export async function restoreServerOffset(): Promise<void> {
  offsetMs = Number(await device().storage.getItem(STORAGE_KEY));
}
