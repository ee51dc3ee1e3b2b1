import './src/polyfills';
import { registerRootComponent } from 'expo';
import { createApi } from '@services/api/createApi';
import { phonePhotoService } from '@services/photos/phonePhotoService';
import { createRealtime } from '@services/realtime/createRealtime';
import { App } from './src/App';

const baseUrl = process.env.EXPO_PUBLIC_API_URL;
const services = {
  api: createApi({ baseUrl }),
  realtime: createRealtime({ baseUrl }),
  photos: phonePhotoService,
};

registerRootComponent(() => <App services={services} />);
