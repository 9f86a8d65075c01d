import { useEffect, useState } from 'react';

/** Follows the clock, because timers stop while someone fetches the code from another app. */
export function useCountdown(): { secondsLeft: number; start: (seconds: number) => void } {
  const [{ endsAt, secondsLeft }, setCount] = useState({ endsAt: 0, secondsLeft: 0 });
  const running = secondsLeft > 0;
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(
      () => setCount({ endsAt, secondsLeft: Math.max(0, Math.round((endsAt - Date.now()) / 1000)) }),
      1000,
    );
    return () => clearInterval(timer);
  }, [running, endsAt]);
  return {
    secondsLeft,
    start: (seconds) => setCount({ endsAt: Date.now() + seconds * 1000, secondsLeft: seconds }),
  };
}
