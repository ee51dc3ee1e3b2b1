import { DEFAULT_LANGUAGE, LANGUAGES, onboardingSchema } from '@lamplike/rules';
import { getCalendars, getLocales } from 'expo-localization';

export function getDeviceLanguage() {
  const languageCodes = getLocales().map(locale => locale.languageCode);
  return (
    languageCodes.find(code => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE
  );
}

/** Returns the phone's IANA time zone, or UTC if the phone reports none. */
export function getDeviceTimeZone() {
  const [{ timeZone }] = getCalendars();
  return onboardingSchema.shape.timezone.catch('UTC').parse(timeZone);
}
