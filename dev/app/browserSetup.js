/* eslint-env browser */
import { AccessibilityInfo, BackHandler } from 'react-native';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const FONT_URLS = {
  'NotoSans-Regular': require('@assets/fonts/NotoSans-Regular.ttf'),
  'NotoSans-Bold': require('@assets/fonts/NotoSans-Bold.ttf'),
  'NotoSerif-Bold': require('@assets/fonts/NotoSerif-Bold.ttf'),
  'NotoSerif-Italic': require('@assets/fonts/NotoSerif-Italic.ttf'),
  'NotoSerif-BoldItalic': require('@assets/fonts/NotoSerif-BoldItalic.ttf'),
};

/** Returns the page's `?api=` origin, so that one build serves many test servers. */
export function getApiUrlOverride() {
  const apiUrl = new URLSearchParams(window.location.search).get('api');
  if (apiUrl === null) {
    return null;
  }
  const { hostname, origin } = new URL(apiUrl);
  if (!LOOPBACK_HOSTNAMES.includes(hostname)) {
    throw new Error(`The api parameter must be a loopback URL: ${apiUrl}`);
  }
  return origin;
}

/** The native projects embed these fonts. A browser has to download them. */
export function registerFonts() {
  for (const [family, url] of Object.entries(FONT_URLS)) {
    const weight = family.includes('Bold') ? 'bold' : 'normal';
    document.fonts.add(new FontFace(family, `url("${url}")`, { weight }));
  }
}

/** react-native-web lacks these. A browser has ARIA roles instead, and no back button. */
export function stubPhoneApis() {
  AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  BackHandler.addEventListener = () => ({ remove() {} });
  // react-native-web always resolves to true.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
}
