import { useLocaleSync } from '@hooks/useLocaleSync';
import { useRealtimeConnection } from '@hooks/useRealtimeConnection';

/** Runs the signed-in member's app-wide hooks without re-rendering the navigator. */
export function SessionEffects() {
  useLocaleSync();
  useRealtimeConnection();
  return null;
}
