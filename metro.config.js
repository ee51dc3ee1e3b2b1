const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Release builds only. Development uses dev/app/metro.config.js.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an HTTPS URL in a release build, such as https://api.example.org. Received "${apiUrl}".`,
  );
}

const config = getDefaultConfig(__dirname);
// Babel inlines apiUrl, but Metro's cache key excludes environment variables.
config.cacheVersion = apiUrl;

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
