import { create } from 'zustand';
import type { KeyValueStore } from '../device/storage.types';

type Drafts = Record<string, unknown>;

const STORAGE_KEY = 'drafts';

export const useDrafts = create<Drafts>(() => ({}));

/** Loads an account's drafts and keeps them saved. Returns the way to close them. */
export async function openDrafts(storage: KeyValueStore): Promise<() => void> {
  useDrafts.setState(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}') as Drafts, true);
  const stopSaving = useDrafts.subscribe(
    (drafts) => void storage.setItem(STORAGE_KEY, JSON.stringify(drafts)),
  );
  return () => {
    stopSaving();
    useDrafts.setState({}, true);
  };
}
