import { useProfileSync } from '../../hooks/shell/useProfileSync';

/** What goes on for a signed-in person, whichever screen is open. */
export function BackgroundWork(): null {
  useProfileSync();
  return null;
}
