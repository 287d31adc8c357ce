import { fireEvent, screen } from '@testing-library/react-native';
import { buildTransaction } from '../dev/fakeApi/fixtures';
import { press, setUpPhone } from './support/renderApp';

const phone = setUpPhone();

const DAYS = [
  { date: '2026-03-01', dataMB: 300 },
  { date: '2026-03-02', dataMB: 1500 },
];
const TOPUP = buildTransaction('topup-1', { mainChangeMMK: 5000 });
const CHARGE = buildTransaction('charge-1', {
  kind: 'usage',
  amountMMK: 100,
  mainChangeMMK: -100,
  usage: { dataMB: 0, voiceMin: 4, sms: 0 },
  ratesMMK: { dataMB: 5, voiceMin: 25, sms: 15 },
  occurredAt: '2026-03-02T03:00:00Z',
});

async function openUsage(transactions) {
  phone.api.respond('GET /usage', { items: DAYS });
  phone.api.respond('GET /transactions', { items: transactions });
  await phone.launch({ link: 'seinpan://usage' });
}

describe('My usage', () => {
  test("a screen reader's swipe selects the previous day", async () => {
    await openUsage([]);
    const chart = screen.getByRole('adjustable', { name: 'Data by day' });

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(screen.getByText('1 Mar · 300 MB')).toBeOnTheScreen();
  });

  test('a filter works offline on the cached rows', async () => {
    await openUsage([CHARGE, TOPUP]);
    phone.api.disconnect('*');

    await press('Charges', 'radio');

    expect(screen.getByText('−100')).toBeOnTheScreen();
    expect(screen.queryByText('+5,000')).not.toBeOnTheScreen();
  });

  test.each(['topup', 'pack'])('a %s for another number names that number once', async (kind) => {
    const pack = { name: 'Daily 1', dataMB: 1000, validityDays: 1, priceMMK: 500 };

    await openUsage([buildTransaction('payment-1', { kind, pack, msisdn: '+959650777888' })]);

    expect(screen.getByText(/09\s650\s777\s888/)).not.toHaveTextContent(/888.*888/);
  });

  test('an empty history offers a top-up', async () => {
    await openUsage([]);

    expect(screen.getByText('No transactions yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Top up' })).toBeOnTheScreen();
  });

  test('a metric without usage has a message instead of bars', async () => {
    phone.api.respond('GET /usage', { items: [{ date: '2026-03-01' }] });

    await phone.launch({ link: 'seinpan://usage' });

    expect(screen.getByText('Nothing on these days')).toBeOnTheScreen();
  });

  test('one retry reloads both the chart and the history', async () => {
    phone.api.fail('*');
    await openUsage([TOPUP]);
    phone.api.recover('*');

    await press('Try again');

    expect(screen.getByText('2 Mar · 1.5 GB')).toBeOnTheScreen();
    expect(screen.getByText('+5,000')).toBeOnTheScreen();
  });
});

test('a failed change of balance protection leaves the switch off and says why', async () => {
  phone.api.fail('PUT /balance-protection');
  await phone.launch({ link: 'seinpan://balance-protection' });

  await press(/Use data only from packs/, 'switch');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText(/Seinpan is having trouble/)).toBeOnTheScreen();
});

describe('emergency credit', () => {
  const terms = { feePercent: 10, minActiveDays: 90, offers: [{ amountMMK: 500, feeMMK: 50 }] };

  test('a new number is told the date from which it can borrow', async () => {
    const eligibleAt = '2099-03-01T00:00:00Z';
    phone.api.respond('GET /loans', { eligibility: 'subscriptionTooNew', eligibleAt, terms });

    await phone.launch({ link: 'seinpan://credit' });

    expect(screen.getByText('Available from 1 Mar 2099')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Borrow/ })).not.toBeOnTheScreen();
  });

  test('without internet, the screen offers the short code', async () => {
    await phone.launch();
    phone.api.disconnect('*');

    await press('Credit');

    expect(screen.getByText('*500#')).toBeOnTheScreen();
  });
});

test('the inbox marks entries as read only up to the newest one that it shows', async () => {
  const entry = { type: 'prize', link: 'seinpan://wheel', createdAt: '2027-01-11T03:00:00Z' };
  phone.api.respond('GET /inbox', {
    items: [
      { ...entry, id: '8' },
      { ...entry, id: '5' },
    ],
  });

  await phone.launch({ link: 'seinpan://inbox' });

  expect(phone.api.listRequests('POST /inbox/read')).toMatchObject([
    { body: { lastEntryId: '8' } },
  ]);
});
