import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { advanceTime, press, readStorage, setUpPhone, typeText } from './support/renderApp';

const phone = setUpPhone();

async function openCodeEntry() {
  await phone.launch({ isSignedIn: false });
  await typeText('Phone number', '09650123456');
  await press('Send code');
}

test('the first start asks for the language and then signs in in it', async () => {
  await phone.start();

  await press(/မြန်မာ/);

  expect(screen.getByRole('button', { name: 'ကုဒ်ပို့မည်' })).toBeOnTheScreen();
});

test.each(['048 213', '၀၄၈၂၁၃'])(
  'a code pasted as %s sends one request with 048213',
  async (pastedCode) => {
    await openCodeEntry();

    await typeText('Verification code', pastedCode);

    expect(phone.api.listRequests('POST /auth/otp/verify').map(({ body }) => body.code)).toEqual([
      '048213',
    ]);
  },
);

test('a correct code leads to Home', async () => {
  await openCodeEntry();

  await typeText('Verification code', '048213');

  expect(screen.getByText('12,450')).toBeOnTheScreen();
});

test('the token is kept out of AsyncStorage', async () => {
  await openCodeEntry();

  await typeText('Verification code', '048213');

  expect(await readStorage()).not.toContain('token-1');
});

test('a resend is offered after 60 seconds', async () => {
  await openCodeEntry();
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();

  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeOnTheScreen();
});

test('code entry returns when the lock ends', async () => {
  await openCodeEntry();
  phone.api.lock('POST /auth/otp/verify', 'OTP_LOCKED', 900);
  await typeText('Verification code', '000000');
  expect(screen.getByText('Code entry is locked for 15 minutes.')).toBeOnTheScreen();

  await advanceTime(900_000);

  expect(screen.getByLabelText('Verification code')).toBeOnTheScreen();
});

test('a 401 signs out', async () => {
  phone.api.refuse('GET /home', 401, { code: 'UNAUTHENTICATED', message: 'Sign in again.' });

  await phone.launch();

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('signing out erases the cached balances', async () => {
  await phone.launch();
  await press('Account', 'tab');
  await press('Sign out');

  await press('Sign out');

  expect(await readStorage()).not.toContain('12450');
});

test('a token that outlived a reinstall is discarded', async () => {
  await phone.launch();
  await AsyncStorage.clear();

  await phone.restart();

  expect(await phone.nativeModules.secureStore.getItemAsync('seinpan.token')).toBeNull();
});

test('a secure store that rejects leads to sign-in', async () => {
  phone.nativeModules.secureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt'));

  await phone.launch();

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
