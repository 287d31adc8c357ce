import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking, Platform } from 'react-native';
import { buildHome } from '../dev/fakeApi/fixtures';
import { queryClient } from '../src/lib/queryCache';
import { advanceTime, press, setUpPhone, settleApp } from './support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const phone = setUpPhone();

async function reportNetworkState(state) {
  const [listener] = NetInfo.addEventListener.mock.calls.at(-1);
  act(() => listener(state));
  await settleApp();
}

async function restartOffline() {
  await phone.launch();
  await advanceTime(3_600_000);
  phone.api.disconnect('*');
  await phone.restart();
}

test('a warm start shows the cached balance before any response', async () => {
  await phone.launch();
  phone.api.delay('*', 15_000);

  await phone.restart();

  expect(screen.getByText('12,450')).toBeOnTheScreen();
});

test('a warm start replaces the cached balance with the response', async () => {
  await phone.launch();
  phone.api.respond('GET /home', buildHome({ balance: { mainMMK: 900 } }));

  await phone.restart();

  expect(screen.getByText('900')).toBeOnTheScreen();
});

test('a first load that fails offers a retry', async () => {
  phone.api.fail('GET /home');
  await phone.launch();
  phone.api.recover('GET /home');

  await press('Try again');

  expect(screen.getByText('12,450')).toBeOnTheScreen();
});

test('offline, the cached balance is labelled with the time of its request', async () => {
  jest.setSystemTime(Date.parse('2027-01-12T01:45:00Z'));

  await restartOffline();

  expect(screen.getByText(/Offline\. Shown as of 8:15/)).toBeOnTheScreen();
});

test('the cache outlasts a second start offline', async () => {
  await restartOffline();

  await phone.restart();

  expect(screen.getByText('12,450')).toBeOnTheScreen();
});

test('a short code is dialled on Android and copied on iOS', async () => {
  const [verb, handler, expectedArgument] = Platform.select({
    android: ['Dial', Linking.openURL, 'tel:*124%23'],
    ios: ['Copy', Clipboard.setStringAsync, '*124#'],
  });
  await restartOffline();

  await press(`${verb}: Check balance`);

  expect(handler).toHaveBeenCalledWith(expectedArgument);
});

test.each([
  { type: 'vpn', isConnected: true, isInternetReachable: false },
  { type: 'none', isConnected: false, isInternetReachable: false },
])('there is no offline notice while the API answers and NetInfo reports %j', async (state) => {
  await phone.launch();

  await reportNetworkState(state);

  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('a cache entry that a screen cannot render is recovered from', async () => {
  await phone.launch();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  act(() => queryClient.setQueriesData({ queryKey: ['home'] }, { balance: null }));
  await settleApp();
  console.error.mockRestore();

  await press('Start again');

  expect(screen.getByText('12,450')).toBeOnTheScreen();
});
