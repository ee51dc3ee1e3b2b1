import { useLocaleSync } from '@hooks/useLocaleSync';
import { useRealtimeConnection } from '@hooks/useRealtimeConnection';
import { useRealtimeCacheUpdates } from '@queries/realtimeEvents';

/** Runs the signed-in member's app-wide hooks without re-rendering the navigator. */
export function SessionEffects() {
  useLocaleSync();
  useRealtimeCacheUpdates();
  useRealtimeConnection();
  return null;
}
