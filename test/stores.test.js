import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { press, setUpPhone, typeText } from './support/renderApp';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const phone = setUpPhone();

const DOT_BELOW = '\u1037';
const ASAT = '\u103a';
const STORES = [
  { id: 'bago', name: 'Bago', nameMy: 'ပဲခူး', hours: '09:00-17:00', phone: '09650000109' },
  { id: 'myint', name: 'Myint Market', nameMy: `မြင${DOT_BELOW}${ASAT}ဈေး`, hours: '00:00-24:00' },
];

async function openStores(permission = { status: 'denied', granted: false, canAskAgain: false }) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  phone.api.respond('GET /stores', { items: STORES });
  await phone.launch({ link: 'seinpan://stores' });
}

const listStoreNames = () =>
  screen.queryAllByText(/^(Bago|Myint Market)$/).map((element) => element.props.children);

test.each([
  ['before', `မြင${DOT_BELOW}${ASAT}`],
  ['after', `မြင${ASAT}${DOT_BELOW}`],
])('a search matches with U+1037 typed %s U+103A', async (order, searchText) => {
  await openStores();

  await typeText('Store, street or town', searchText);

  expect(listStoreNames()).toEqual(['Myint Market']);
});

test.each(['%', 'Ba_o'])('a search treats %s as plain text', async (searchText) => {
  await openStores();

  await typeText('Store, street or town', searchText);

  expect(screen.getByText('No store found')).toBeOnTheScreen();
});

test('"Open now" hides the stores that are closed in Myanmar', async () => {
  jest.setSystemTime(new Date('2027-01-11T17:00:00+06:30'));
  await openStores();

  await press('Open now', 'radio');

  expect(listStoreNames()).toEqual(['Myint Market']);
});

test('calling a store dials its number', async () => {
  Linking.openURL.mockResolvedValue(true);
  await openStores();
  await press(/Bago/);

  await press('Call 09650000109');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:09650000109');
});

test('the first visit asks for the location permission', async () => {
  await openStores({ status: 'undetermined', granted: false, canAskAgain: true });

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a visit after a denial does not ask again', async () => {
  await openStores({ status: 'denied', granted: false, canAskAgain: true });

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('after a permanent denial, sorting by distance opens Settings', async () => {
  await openStores();

  await press('Sort by distance');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('with location switched off, the list stays alphabetical without an error', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  await openStores({ status: 'granted', granted: true });

  expect(screen.getByText('A to Z')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});
