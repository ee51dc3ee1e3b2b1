import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import axios from 'axios';
import { createApi } from '@services/api/createApi';
import { App } from '../../../src/App';
import { createFakeServer } from '../../fake/createFakeServer';
import { createAxiosClient } from '../../support/axiosClient';
import { fetchBody } from '../../support/factories';

/** Returns a fake that the factories in test/support accept as their `server`. */
export function createServer() {
  const server = createFakeServer();
  const guest = createAxiosClient(axios.create({ adapter: server.adapter }));
  return { ...server, guest };
}

/** Mounts the app on empty storage, signed in as `member` if one is given. */
export async function renderOnFake({ adapter, createRealtime }, member) {
  await AsyncStorage.clear();
  if (member) {
    const session = {
      token: member.token,
      user: await fetchBody(member, '/me'),
    };
    await AsyncStorage.setItem('session', JSON.stringify(session));
  }
  render(
    <App
      services={{ api: createApi({ adapter }), realtime: createRealtime() }}
    />,
  );
}
