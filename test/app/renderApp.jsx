import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createApi } from '@services/api/createApi';
import { App } from '../../src/App';
import { ASKER } from './thread/builders';

// Long enough for batched cache notifications and the list's layout passes.
const FLUSH_DURATION_MS = 100;

const DEFAULT_VIEWER = {
  ...ASKER,
  interests: [],
  blockedMemberIds: [],
  language: 'en',
  timezone: 'UTC',
};

export function advanceTime(durationMs = FLUSH_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

/**
 * Mounts the app on empty storage, signed in as ASKER. Each request stays
 * pending until the test answers it, so the test controls every interleaving.
 */
export async function renderApp(options) {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  return mountApp(options);
}

/** Unmounts the app and mounts it again on the same storage. */
export function restartApp(options) {
  screen.unmount();
  return mountApp(options);
}

async function mountApp({ viewer, services } = {}) {
  const { api, ...requestControls } = createControlledApi();
  const { realtime, emitEvent } = createControlledRealtime();
  const session = { token: 'token', user: { ...DEFAULT_VIEWER, ...viewer } };
  await AsyncStorage.setItem('session', JSON.stringify(session));
  render(<App services={{ api, realtime, ...services }} />);
  await screen.findByRole('heading', { name: 'Feed' });
  return { realtime, emitEvent, ...requestControls };
}

/** A request's name is its method and path, such as `GET /me`. */
function createControlledApi() {
  const pendingRequests = new Set();
  const api = createApi({
    adapter: ({ method, url, params: query, headers, data }) =>
      new Promise((resolve, reject) => {
        const name = `${method.toUpperCase()} ${url}`;
        const body = data && JSON.parse(data);
        pendingRequests.add({ name, query, headers, body, resolve, reject });
      }),
  });

  function getPendingRequests(name) {
    return [...pendingRequests].filter(request => request.name === name);
  }

  /** Settles the oldest pending request named `name`, and returns it. */
  async function settleRequest(name, settle) {
    const [request] = getPendingRequests(name);
    if (!request) {
      throw new Error(`No pending request is named "${name}".`);
    }
    pendingRequests.delete(request);
    settle(request);
    await advanceTime();
    await advanceTime();
    return request;
  }

  return {
    api,
    getPendingRequests,
    sendResponse: (name, data, status = 200) =>
      settleRequest(name, request =>
        request.resolve({ status, data, headers: {} }),
      ),
    /** `code` is an axios error code, such as ETIMEDOUT. */
    failRequest: (name, code) =>
      settleRequest(name, request => request.reject({ code })),
  };
}

function createControlledRealtime() {
  const listeners = new Set();
  const realtime = {
    connect() {},
    disconnect() {},
    subscribe: () => () => {},
    isConnected: jest.fn(() => true),
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  async function emitEvent(event) {
    act(() => listeners.forEach(listener => listener(event)));
    await advanceTime();
  }

  return { realtime, emitEvent };
}
