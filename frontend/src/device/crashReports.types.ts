export interface CrashReports {
  start(): void;
  send(error: unknown): void;
}
