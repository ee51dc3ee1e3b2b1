import '../../src/polyfills';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApi } from '@services/api/createApi';
import { phonePhotoService } from '@services/photos/phonePhotoService';
import { createRealtime } from '@services/realtime/createRealtime';
import { App } from '../../src/App';
import { browserPhotoService } from './browserPhotoService';
import {
  getApiUrlOverride,
  registerFonts,
  stubPhoneApis,
} from './browserSetup';
import { createPushService } from './createPushService';

function registerApp(baseUrl, platformServices) {
  const services = {
    api: createApi({ baseUrl }),
    realtime: createRealtime({ baseUrl }),
    ...platformServices,
  };
  registerRootComponent(() => <App services={services} />);
}

if (Platform.OS === 'web') {
  registerFonts();
  stubPhoneApis();
  registerApp(getApiUrlOverride() ?? process.env.EXPO_PUBLIC_API_URL, {
    photos: browserPhotoService,
  });
} else {
  registerApp(process.env.EXPO_PUBLIC_API_URL, {
    photos: phonePhotoService,
    push: createPushService(),
  });
}
