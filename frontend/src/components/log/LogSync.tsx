import { useLogSync } from '../../hooks/log/useLogSync';

/** Mounted once while an owner is signed in. */
export function LogSync(): null {
  useLogSync();
  return null;
}
