import { useSyncExternalStore } from 'react';
import { today } from '../../utils/dates';

const CHECK_EVERY_MS = 30_000;

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** Renders again at midnight, and not before. */
export function useToday(): string {
  return useSyncExternalStore(subscribe, today);
}
