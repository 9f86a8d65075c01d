import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStore, TokenStore } from './storage.types';

// IndexedDB, because localStorage is full long before a large log is.
const records = createStore('chageun', 'records');

export const storage: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, records)) ?? null,
  setItem: (key, value) => set(key, value, records),
  removeItem: (key) => del(key, records),
  keys: () => keys<string>(records),
};

export const tokens: TokenStore = {
  read: () => storage.getItem('token'),
  write: (token) => storage.setItem('token', token),
  clear: () => storage.removeItem('token'),
};
