import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { createApi } from '@services/api/createApi';
import { App } from './App';

const SESSION = {
  token: 'token',
  user: {
    id: '1',
    nickname: 'Mina',
    interests: [],
    language: 'en',
    timezone: 'UTC',
  },
};

async function renderWithoutServer() {
  const listeners = new Set();
  const realtime = {
    connect: jest.fn(),
    disconnect: jest.fn(),
    isConnected: () => false,
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const api = createApi({
    adapter: () => Promise.reject(new Error('Network Error')),
  });
  await AsyncStorage.setItem('session', JSON.stringify(SESSION));
  render(<App services={{ api, realtime }} />);
  await screen.findByRole('heading', { name: 'Feed' });
  return {
    realtime,
    emitEvent: event =>
      act(() => listeners.forEach(listener => listener(event))),
  };
}

beforeEach(() => jest.useFakeTimers());

test('resumes a stored session without a server response', async () => {
  const { realtime } = await renderWithoutServer();

  expect(realtime.connect).toHaveBeenCalledWith(SESSION.token);
});

test('returns to sign-in when the socket reports an ended token', async () => {
  const { realtime, emitEvent } = await renderWithoutServer();

  emitEvent({ type: 'unauthenticated' });

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  expect(realtime.disconnect).toHaveBeenCalled();
});
