/** Photos that must outlive a restart, apart for each account. */
export interface KeptPhotos {
  /** Copies the photo, and returns the copy's address. */
  keep(userId: string, id: string, uri: string): Promise<string>;
  /** An address is good for one run of the app only, so it is asked for and never stored. */
  find(userId: string, id: string): Promise<string | null>;
  remove(userId: string, id: string): Promise<void>;
  removeAll(userId: string): Promise<void>;
}
