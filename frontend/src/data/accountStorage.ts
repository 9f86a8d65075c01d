import { device } from '../device';
import type { KeyValueStore } from '../device/storage.types';

/** The part of the device's storage that belongs to one account. */
export function accountStorage(userId: string): KeyValueStore {
  const { storage } = device();
  const prefix = `account/${userId}/`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    keys: async () =>
      (await storage.keys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
  };
}

export async function eraseAccountStorage(userId: string): Promise<void> {
  const storage = accountStorage(userId);
  await Promise.all((await storage.keys()).map((key) => storage.removeItem(key)));
  await device().keptPhotos.removeAll(userId);
}
