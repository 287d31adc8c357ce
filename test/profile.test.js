import { screen } from '@testing-library/react-native';
import { USER } from '../dev/fakeApi/fixtures';
import { press, readStorage, setUpPhone, typeText } from './support/renderApp';

const phone = setUpPhone();

const openProfile = () => phone.launch({ link: 'seinpan://profile' });

test('a failed save keeps the typed name and shows the error', async () => {
  phone.api.fail('PATCH /me');
  await openProfile();
  await press(/^Name/);
  await typeText('Name', 'Su Su');

  await press('Save');

  expect(screen.getByText(/Seinpan is having trouble/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Su Su')).toBeOnTheScreen();
});

test('a third alternate number is not offered', async () => {
  const altNumbers = ['+959791230456', '+959421234567'].map((msisdn) => ({ id: msisdn, msisdn }));
  phone.api.respond('GET /app-config', { altNumbers: { maxCount: 2 } });
  phone.api.respond('GET /me', { ...USER, altNumbers });

  await openProfile();

  expect(screen.getAllByText('Verified')).toHaveLength(2);
  expect(screen.queryByText('Add another number')).toBeNull();
});

test('deleting the account erases the cached balances', async () => {
  await openProfile();
  await press('Delete account');
  await press('Send code to delete');

  await typeText('Verification code', '048213');

  expect(await readStorage()).not.toContain('12450');
});
