import { act, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import { press, setUpPhone, settleApp } from './support/renderApp';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  useCameraPermissions: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const phone = setUpPhone();

async function openScanner(permission = { granted: true }) {
  useCameraPermissions.mockReturnValue([permission, jest.fn(), jest.fn()]);
  await phone.launch({ link: 'seinpan://voucher/0' });
  await press('Scan QR');
}

async function scanCode(data, eventCount = 1) {
  const [{ onBarcodeScanned }] = CameraView.mock.calls.at(-1);
  act(() => {
    for (let index = 0; index < eventCount; index += 1) onBarcodeScanned({ data });
  });
  await settleApp();
}

test.each(['seinpan://voucher/1234567890123456', '1234 5678 9012 3456'])(
  'scanning %s fills the card PIN',
  async (data) => {
    await openScanner();

    await scanCode(data);

    expect(screen.getByLabelText('Card PIN')).toHaveDisplayValue('1234 5678 9012 3456');
  },
);

test('five scan events of one code act once', async () => {
  await openScanner();
  Haptics.impactAsync.mockClear();

  await scanCode('seinpan://voucher/1234567890123456', 5);

  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

test.each([
  'https://example.com',
  'seinpan://voucher/12',
  'seinpan://security',
  'seinpan://voucher/%',
])('scanning %s explains the code', async (data) => {
  await openScanner();

  await scanCode(data);

  expect(screen.getByText(/not a Seinpan scratch card/)).toBeOnTheScreen();
});

test('a denied camera leads back to typing', async () => {
  await openScanner({ granted: false, canAskAgain: false });

  await press('Type it instead');

  expect(screen.getByLabelText('Card PIN')).toBeOnTheScreen();
});
