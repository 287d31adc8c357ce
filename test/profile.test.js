import { screen } from '@testing-library/react-native';
import { USER } from '../dev/fakeApi/fixtures';
import { advanceTime, press, readStorage, setUpPhone, typeText } from './support/renderApp';

const SLOW_RESPONSE_MS = 10_000;

const phone = setUpPhone();

const openProfile = () => phone.launch({ link: 'seinpan://profile' });

beforeEach(() => {
  phone.api.respond('GET /app-config', { altNumbers: { maxCount: 2 } });
});

test('a failed save keeps the typed name and shows the error', async () => {
  phone.api.fail('PATCH /me');
  await openProfile();
  await press(/^Name/);
  await typeText('Name', 'Su Su');

  await press('Save');

  expect(screen.getByText(/Seinpan is having trouble/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Su Su')).toBeOnTheScreen();
});

describe('closing the name sheet with a changed name', () => {
  beforeEach(async () => {
    await openProfile();
    await press(/^Name/);
    await typeText('Name', 'Su Su');
    await press('Close');
  });

  test('keeps the typed name if the user goes on editing', async () => {
    await press('Keep editing');

    expect(screen.getByDisplayValue('Su Su')).toBeOnTheScreen();
  });

  test('closes the sheet if the user discards it', async () => {
    await press('Discard');

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });
});

test.each([
  [/^Email/, 'Email address', 'su@example.com'],
  [/^Add an alternate number/, 'Phone number', '09791230456'],
])('going back from the %s form with input asks first', async (rowName, fieldLabel, text) => {
  await openProfile();
  await press(rowName);
  await typeText(fieldLabel, text);

  await press('Back');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('a deletion code that is sent after the user went back opens no code entry', async () => {
  phone.api.delay('POST /me/deletion/code', SLOW_RESPONSE_MS);
  await openProfile();
  await press('Delete account');
  await press('Send code to delete');
  await press('Back');

  await advanceTime(SLOW_RESPONSE_MS);

  expect(screen.queryByLabelText('Verification code')).toBeNull();
});

test('a third alternate number is not offered', async () => {
  const altNumbers = ['+959791230456', '+959421234567'].map((msisdn) => ({ id: msisdn, msisdn }));
  phone.api.respond('GET /me', { ...USER, altNumbers });

  await openProfile();

  expect(screen.getAllByText('Verified')).toHaveLength(2);
  expect(screen.queryByText('Add an alternate number')).toBeNull();
});

test('deleting the account erases the cached balances', async () => {
  await openProfile();
  await press('Delete account');
  await press('Send code to delete');

  await typeText('Verification code', '048213');

  expect(await readStorage()).not.toContain('12450');
});
