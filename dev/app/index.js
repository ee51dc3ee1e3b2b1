import '../../src/polyfills';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApi } from '@services/api/createApi';
import { phonePhotoService } from '@services/photos/phonePhotoService';
import { createRealtime } from '@services/realtime/createRealtime';
import { App } from '../../src/App';
import { browserPhotoService } from './browserPhotoService';
import { getApiUrlOverride, registerFonts } from './browserSetup';
import { createPushService } from './createPushService';

function createBrowserServices() {
  const baseUrl = getApiUrlOverride() ?? process.env.EXPO_PUBLIC_API_URL;
  return {
    api: createApi({ baseUrl }),
    realtime: createRealtime({ baseUrl }),
    photos: browserPhotoService,
  };
}

function createPhoneServices() {
  const baseUrl = process.env.EXPO_PUBLIC_API_URL;
  return {
    api: createApi({ baseUrl }),
    realtime: createRealtime({ baseUrl }),
    photos: phonePhotoService,
    push: createPushService(),
  };
}

function registerApp(services) {
  registerRootComponent(() => <App services={services} />);
}

if (Platform.OS === 'web') {
  registerFonts();
  registerApp(createBrowserServices());
} else {
  registerApp(createPhoneServices());
}
