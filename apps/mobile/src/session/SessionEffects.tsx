import { useLiveConnection } from '../live-events/use-live-connection';
import { useProfileSync } from './use-profile-sync';

/** Runs the hooks that are active for the whole session, whichever screen is open. */
export function SessionEffects() {
  useLiveConnection();
  useProfileSync();
  return null;
}
