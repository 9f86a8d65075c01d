import { useEffect, useState } from 'react';
import { serverOffsetMs } from '../../data/serverClock';

const serverNow = (): number => Date.now() + serverOffsetMs();

/** The server's time in milliseconds, refreshed at each interval. */
export function useNow(intervalMs = 30_000): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
