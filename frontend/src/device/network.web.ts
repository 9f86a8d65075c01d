import type { WatchConnection } from './network.types';

export const watchConnection: WatchConnection = (report) => {
  const watching = new AbortController();
  const update = (): void => report(navigator.onLine);
  window.addEventListener('online', update, { signal: watching.signal });
  window.addEventListener('offline', update, { signal: watching.signal });
  update();
  return () => watching.abort();
};
