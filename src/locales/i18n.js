import { DEFAULT_LANGUAGE } from '@lamplike/rules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getDeviceLanguage } from '@utils/deviceLocale';
import { en } from './en';
import { ko } from './ko';
import { zh } from './zh';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en, ko, zh },
  lng: getDeviceLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  // Values are members' text: neither escaped nor scanned for `{{}}` or `$t()`.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
