import { usePushRouting } from '../../hooks/notifications/usePushRouting';

/** Keeps this phone registered for push, and opens the subject of a push that is tapped. */
export function PushRouting(): null {
  usePushRouting();
  return null;
}
