import { useEffect } from 'react';
import { i18n } from '@locales/i18n';
import { addResumeListener } from '@queries/client/deviceState';
import { useMe, useUpdateMe } from '@queries/me';
import { getDeviceTimeZone } from '@utils/deviceLocale';

/** Applies the member's language to the app, and the phone's time zone to the member. */
export function useLocaleSync() {
  const me = useMe();
  const { mutate: updateMe } = useUpdateMe();

  useEffect(() => {
    i18n.changeLanguage(me.language);
  }, [me.language]);

  useEffect(() => {
    function syncTimeZone() {
      const timezone = getDeviceTimeZone();
      if (timezone !== me.timezone) {
        updateMe({ timezone });
      }
    }

    syncTimeZone();
    return addResumeListener(syncTimeZone);
  }, [me.timezone, updateMe]);
}
