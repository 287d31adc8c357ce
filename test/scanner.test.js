import { act, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import { APP_CONFIG } from '../dev/fakeApi/fixtures';
import { press, setUpPhone, settleApp, typeText } from './support/renderApp';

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

test('a denied camera on the Wallet tab leads to the Send form', async () => {
  useCameraPermissions.mockReturnValue([{ granted: false }, jest.fn(), jest.fn()]);
  await phone.launch({ link: 'seinpan://wallet' });
  await press('Scan QR');

  await press('Type it instead');

  expect(screen.getByRole('heading', { name: 'Send money' })).toBeOnTheScreen();
});

describe('scanning a request without an amount on Send', () => {
  const REQUEST_LINK = 'seinpan://pay?msisdn=%2B959650555000';

  beforeEach(async () => {
    useCameraPermissions.mockReturnValue([{ granted: true }, jest.fn(), jest.fn()]);
    phone.api.respond('GET /app-config', { ...APP_CONFIG, transfer: { maxNoteLength: 80 } });
    phone.api.respond('GET /wallet', { remainingDailyLimitMMK: 600_000 });
    await phone.launch({ link: 'seinpan://pay?msisdn=%2B959650777888&amountMMK=5000' });
  });

  test("clears an earlier request's amount", async () => {
    await press('Scan QR');

    await scanCode(REQUEST_LINK);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  test('keeps a typed amount', async () => {
    await typeText('Amount', '7000');
    await press('Scan QR');

    await scanCode(REQUEST_LINK);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7000');
  });
});
