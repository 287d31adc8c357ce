import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { APP_CONFIG, USER, buildTransaction } from '../dev/fakeApi/fixtures';
import { advanceTime, press, readStorage, setUpPhone, typeText } from './support/renderApp';

const phone = setUpPhone();

const PIN = '258036';
const TRANSFER = 'POST /wallet/transfers';
const PREVIEW = 'POST /wallet/transfer-previews';
const RECIPIENT = { msisdn: '+959650777888', maskedName: 'Khin M••' };
const SEND_LINK = 'seinpan://pay?msisdn=%2B959650777888&amountMMK=5000';
const WALLET = {
  msisdn: USER.msisdn,
  name: 'Thiri Aung',
  balanceMMK: 248_000,
  attemptsLeft: 3,
  remainingDailyLimitMMK: 600_000,
};
const DEPOSIT_ENTRY = {
  id: '1',
  changeMMK: 30_000,
  balanceAfterMMK: 248_000,
  createdAt: '2027-01-11T03:11:00Z',
  transaction: buildTransaction('deposit-1', { kind: 'wallet', subtype: 'deposit' }),
};

async function enterPin(pin) {
  for (const digit of pin) await press(digit);
}

async function confirmTransfer() {
  await phone.launch({ link: SEND_LINK });
  await press('Continue');
  await press('Confirm');
}

function removeWallet() {
  phone.api.refuse('GET /wallet', 404, { code: 'WALLET_NOT_FOUND', message: 'No wallet.' });
}

beforeEach(() => {
  phone.api.respond('GET /app-config', {
    ...APP_CONFIG,
    wallet: { dailyLimitMMK: 1_000_000, nrcDigitCount: 6, maxNameLength: 80 },
    transfer: { maxNoteLength: 80 },
    cash: { cashOutValidityMinutes: 15 },
  });
  phone.api.respond('GET /wallet', WALLET);
  phone.api.respond('GET /wallet/history', { items: [DEPOSIT_ENTRY] });
  phone.api.respond(PREVIEW, RECIPIENT);
});

describe('the Wallet tab', () => {
  beforeEach(() => phone.launch({ link: 'seinpan://wallet' }));

  test('hides the balance and the running balances', async () => {
    await press('Hide balance');

    expect(screen.queryByText('248,000')).not.toBeOnTheScreen();
  });

  test('shows its cached history with its time after an offline restart', async () => {
    phone.api.disconnect('*');
    await phone.restart();

    await press('Wallet', 'tab');

    expect(screen.getByText('+30,000')).toBeOnTheScreen();
    expect(screen.getByText(/Offline. Shown as of/)).toBeOnTheScreen();
  });

  test('filters the history on the server', async () => {
    await press('View all');

    await press('Money out', 'radio');

    expect(phone.api.listRequests('GET /wallet/history').at(-1).query.direction).toBe('debit');
  });

  test('puts a requested amount into the QR code', async () => {
    await press('Receive');
    await press('Request an amount');

    await typeText('Amount', '၁၅၀၀၀');
    await press('Done');

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(
      'seinpan://pay?msisdn=%2B959650123456&amountMMK=15000',
    );
  });

  test('stops showing a cash-out code that expires while offline', async () => {
    phone.api.respond('GET /wallet/cash-outs/current', {
      cashOut: { id: 'cash-out-1', code: '48213907', expiresInSeconds: 10 },
    });
    await press('Cash out');
    expect(screen.getByText('4821 3907')).toBeOnTheScreen();
    phone.api.disconnect('*');

    await advanceTime(10_000);

    expect(screen.queryByText('4821 3907')).not.toBeOnTheScreen();
  });
});

describe('Send', () => {
  test("fills the form from a request's link and pays nothing", async () => {
    await phone.launch({ link: SEND_LINK });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5,000');
    expect(phone.api.listRequests(TRANSFER)).toEqual([]);
  });

  test('takes the number of a picked contact', async () => {
    phone.nativeModules.pickContactNumber.mockResolvedValue('09 650 555 000');
    await phone.launch({ link: 'seinpan://pay' });

    await press('Choose from contacts');

    expect(screen.getByLabelText("Recipient's number")).toHaveDisplayValue('09 650 555 000');
  });

  test('takes the number of a recent recipient', async () => {
    phone.api.respond('GET /wallet/recipients', { items: [RECIPIENT] });
    await phone.launch({ link: 'seinpan://pay' });

    await press(/Khin M••/, 'radio');

    expect(screen.getByLabelText("Recipient's number")).toHaveDisplayValue('09 650 777 888');
  });

  test('refuses an amount above the remaining daily limit', async () => {
    await phone.launch({ link: SEND_LINK });

    await typeText('Amount', '600001');

    expect(screen.getByText(/You have 600,000\sMMK left today/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('explains a number without a wallet and keeps the form', async () => {
    phone.api.refuse(PREVIEW, 404, { code: 'RECIPIENT_WALLET_NOT_FOUND', message: 'No wallet.' });
    await phone.launch({ link: SEND_LINK });

    await press('Continue');

    expect(screen.getByText('No wallet.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5,000');
  });

  test('keeps a hidden balance out of the confirmation', async () => {
    await phone.launch({ link: 'seinpan://wallet' });
    await press('Hide balance');
    await press('Send');
    await typeText("Recipient's number", '09650777888');
    await typeText('Amount', '5000');

    await press('Continue');

    expect(screen.getByText('Check and confirm')).toBeOnTheScreen();
    expect(screen.queryByText('Balance after')).not.toBeOnTheScreen();
  });

  test('shows the tries left before a PIN is typed', async () => {
    phone.api.respond('GET /wallet', { ...WALLET, attemptsLeft: 1 });

    await confirmTransfer();

    expect(screen.getByText('1 try left before your wallet locks')).toBeOnTheScreen();
  });

  test('shows the end of a lock in Myanmar time', async () => {
    const lockedUntil = '2027-01-12T03:00:00.000Z';
    phone.api.refuse(TRANSFER, 423, { code: 'WALLET_LOCKED', message: 'Locked.', lockedUntil });
    await confirmTransfer();

    await enterPin(PIN);

    expect(screen.getByText(/pay again from 12 Jan 2027, 9:30/)).toBeOnTheScreen();
  });

  test('asks for no PIN while the wallet is frozen', async () => {
    phone.api.respond('GET /wallet', { ...WALLET, status: 'frozen', isFrozen: true });

    await confirmTransfer();

    expect(screen.queryByText('Enter your wallet PIN')).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '5' })).not.toBeOnTheScreen();
  });

  test('stores an unanswered transfer without its PIN', async () => {
    phone.api.disconnect(TRANSFER);
    phone.api.disconnect('GET /transactions/{id}');
    await confirmTransfer();

    await enterPin(PIN);

    const storage = await readStorage();
    expect(storage).toContain('/wallet/transfers');
    expect(storage).not.toContain(PIN);
  });
});

describe('opening a wallet', () => {
  beforeEach(async () => {
    removeWallet();
    await phone.launch({ link: 'seinpan://wallet' });
    await press('Open wallet');
    await typeText('Full name', 'Thiri Aung');
    await typeText('NRC number', '204816');
    await press('Continue');
  });

  test('refuses a weak PIN before it is repeated', async () => {
    await enterPin('123456');

    expect(screen.getByText(/easy to guess/)).toBeOnTheScreen();
  });

  test('starts the PIN again after two different entries', async () => {
    await enterPin(`${PIN}258037`);

    expect(screen.getByText(/two PINs were different/)).toBeOnTheScreen();
    expect(phone.api.listRequests('POST /wallet')).toEqual([]);
  });

  test('succeeds if an earlier attempt had opened it', async () => {
    phone.api.refuse('POST /wallet', 409, { code: 'WALLET_ALREADY_OPEN', message: 'Open.' });
    phone.api.respond('GET /wallet', WALLET);

    await enterPin(PIN + PIN);

    expect(screen.getByRole('button', { name: 'Add money' })).toBeOnTheScreen();
  });
});

describe('Top up', () => {
  async function openTopUp() {
    await phone.launch();
    await press('Top up');
  }

  test('replaces the amount with the card PIN when a card is chosen', async () => {
    await openTopUp();

    await press(/Scratch card/, 'radio');

    expect(screen.getByLabelText('Card PIN')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen();
  });

  test("refuses a card for another operator's number", async () => {
    phone.api.respond('GET /operators/lookup', { msisdn: '+959421234567', operator: 'MPT' });
    await phone.launch({ link: 'seinpan://voucher/1234567890123456' });

    await typeText('Phone number', '09421234567');

    expect(screen.getByText(/Pay for this MPT number from your wallet/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('repeats an operator lookup that had no answer', async () => {
    phone.api.disconnect('GET /operators/lookup');
    await openTopUp();
    await typeText('Phone number', '09421234567');
    phone.api.respond('GET /operators/lookup', { msisdn: '+959421234567', operator: 'MPT' });

    await advanceTime(6000);

    expect(screen.getByText('MPT')).toBeOnTheScreen();
  });

  test('leads a subscriber without a wallet to opening one', async () => {
    removeWallet();
    await openTopUp();
    await press('5,000', 'radio');

    await press('Continue');

    expect(screen.getByLabelText('NRC number')).toBeOnTheScreen();
  });
});

test('going back from a transfer with a typed note asks first', async () => {
  await phone.launch({ link: SEND_LINK });
  await typeText('Note (optional)', 'Bus tickets');

  await press('Back');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});
