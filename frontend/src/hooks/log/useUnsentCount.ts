import { useLogSnapshot } from '../../data/log/accountLog';

/** Writes that exist only on this device, refused ones too. */
export function useUnsentCount(): number {
  return useLogSnapshot(({ unsent }) => unsent.size);
}

export function useRefusedCount(): number {
  return useLogSnapshot(({ unsent }) => [...unsent.values()].filter(({ refusal }) => refusal).length);
}
