import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { USER } from '../../dev/fakeApi/fixtures';
import { App } from '../../src/App';
import { clearQueryCache } from '../../src/lib/queryCache';
import { setIsOffline } from '../../src/lib/stores/connectivityStore';

const SETTLE_STEP_MS = 200;
const SETTLE_STEP_COUNT = 4;

const toStoredValue = (state) => JSON.stringify({ state, version: 1 });

function createNativeModules() {
  const secrets = new Map();
  return {
    secureStore: {
      getItemAsync: jest.fn(async (key) => secrets.get(key) ?? null),
      setItemAsync: async (key, value) => secrets.set(key, value),
      deleteItemAsync: async (key) => secrets.delete(key),
    },
    pickContactNumber: jest.fn(),
    shareViewAsImage: jest.fn(async () => {}),
    loadStoreMap: () => ({ StoreMap: () => null }),
  };
}

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Lets requests, debounces, transitions and the renders that they cause finish. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) await advanceTime(SETTLE_STEP_MS);
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settleApp();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await settleApp();
}

/** Returns all that the app has written to AsyncStorage, as one string. */
export async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function stopApp() {
  cleanup();
  await clearQueryCache();
  setIsOffline(false);
  await settleApp();
}

/** Gives each test of the file a phone with empty storage and its own fake API, as `phone.api`. */
export function setUpPhone() {
  const phone = {
    /** Starts the app, by default signed in as USER. `link` is the deep link that starts it. */
    async launch({ isSignedIn = true, language = 'en', link } = {}) {
      await AsyncStorage.setItem('seinpan.preferences', toStoredValue({ language }));
      if (isSignedIn) {
        await phone.nativeModules.secureStore.setItemAsync('seinpan.token', 'token-1');
        await AsyncStorage.setItem(
          'seinpan.account',
          toStoredValue({ user: USER, activeMsisdn: USER.msisdn }),
        );
      }
      await phone.start(link);
    },

    async start(link = null) {
      Linking.getInitialURL.mockResolvedValue(link);
      render(
        <App
          apiOptions={{ baseURL: 'https://api.test', adapter: phone.api.adapter }}
          nativeModules={phone.nativeModules}
        />,
      );
      await settleApp();
    },

    /** Ends the app, which loses its memory and keeps its storage, and starts it again. */
    async restart() {
      const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      await stopApp();
      await AsyncStorage.multiSet(entries);
      await phone.start();
    },
  };

  beforeEach(async () => {
    jest.clearAllMocks();
    await AsyncStorage.clear();
    phone.api = createFakeApi();
    phone.nativeModules = createNativeModules();
  });

  afterEach(async () => {
    await stopApp();
    expect(phone.api.contractErrors).toEqual([]);
  });

  return phone;
}
