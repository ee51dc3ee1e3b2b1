import { useLocaleSync } from '@hooks/useLocaleSync';
import { useNotificationAlerts } from '@hooks/useNotificationAlerts';
import { useOfflineAnnouncement } from '@hooks/useOfflineAnnouncement';
import { useRealtimeConnection } from '@hooks/useRealtimeConnection';
import { useRealtimeCacheUpdates } from '@queries/realtimeEvents';

/** Runs the signed-in member's app-wide hooks without re-rendering the navigator. */
export function SessionEffects() {
  useLocaleSync();
  useNotificationAlerts();
  useOfflineAnnouncement();
  useRealtimeCacheUpdates();
  useRealtimeConnection();
  return null;
}
