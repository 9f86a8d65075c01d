export interface Clipboard {
  /** Empty when nothing was copied, or the person refuses. */
  readText(): Promise<string>;
}
