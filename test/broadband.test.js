import { screen } from '@testing-library/react-native';
import { press, setUpPhone, typeText } from './support/renderApp';

const ACCOUNT = { accountNo: '70012345', dueDate: '2027-01-30', periodDays: 30 };

const phone = setUpPhone();

const openBroadband = () => phone.launch({ link: 'seinpan://broadband' });

describe('linking an account', () => {
  beforeEach(async () => {
    await openBroadband();
    await typeText('Account number', ACCOUNT.accountNo);
  });

  test('goes on to code entry if a code was just sent', async () => {
    phone.api.refuse('POST /broadband/link-codes', 429, {
      code: 'OTP_RESEND_TOO_SOON',
      message: 'Wait.',
      retryAfter: 40,
    });

    await press('Send code');

    expect(screen.getByLabelText('Verification code')).toBeOnTheScreen();
  });

  test('asks before going back from a typed account number', async () => {
    await press('Back');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });
});

test('a failed load of older payments shows the error', async () => {
  phone.api.respond('GET /broadband', { account: ACCOUNT });
  phone.api.respond('GET /broadband/payments', { items: [], nextCursor: 'cursor-1' });
  await openBroadband();
  phone.api.fail('GET /broadband/payments');

  await press('Show older payments');

  expect(screen.getByText(/Seinpan is having trouble/)).toBeOnTheScreen();
});
