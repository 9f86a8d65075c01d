/** Reports whether there is a connection, now and at each change. Returns the way to stop. */
export type WatchConnection = (report: (connected: boolean) => void) => () => void;
