export interface Dialler {
  /** Rejects on a device that makes no calls. */
  dial(phone: string): Promise<unknown>;
}
