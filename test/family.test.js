import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { USER, buildHome } from '../dev/fakeApi/fixtures';
import { advanceTime, press, readStorage, setUpPhone, typeText } from './support/renderApp';

const LINK = {
  id: 'link-1',
  msisdn: '+959650777888',
  nickname: 'Mum',
  verifiedAt: '2027-01-02T00:00:00Z',
};
const LINKED_BALANCE_MMK = 7350;
const SLOW_RESPONSE_MS = 10_000;
const LINKED_DATA = /650777888|Mum|:7350/;

const phone = setUpPhone();

const buildMember = ({ msisdn, nickname = null }, alerts = []) => ({ msisdn, nickname, alerts });

function respondWithLinks(links) {
  phone.api.respond('GET /linked-accounts', { items: links });
  phone.api.respond('GET /family', {
    items: [USER, ...links].map((person) => buildMember(person)),
  });
  phone.api.respond('GET /home', ({ query }) => {
    const balance = query.msisdn === LINK.msisdn ? { mainMMK: LINKED_BALANCE_MMK } : {};
    return buildHome({ msisdn: query.msisdn, balance, linkedAccounts: links });
  });
}

async function switchTo(name) {
  await press(/^Switch number/);
  await press(name, 'radio');
}

async function openLinkForm() {
  await phone.launch({ link: 'seinpan://linked-numbers' });
  await press('Link a number');
  await typeText('Phone number', '09650777888');
  await press('Mum', 'radio');
}

beforeEach(() => {
  phone.api.respond('GET /app-config', { linkedAccounts: { maxCount: 5, maxNicknameLength: 30 } });
  respondWithLinks([LINK]);
});

describe('the switcher', () => {
  test("shows a linked number's balance", async () => {
    await phone.launch();

    await switchTo(/Mum/);

    expect(screen.getByText('7,350')).toBeOnTheScreen();
  });

  test('makes no request of its own', async () => {
    await phone.launch();

    await press(/^Switch number/);

    expect(phone.api.listRequests('GET /linked-accounts')).toEqual([]);
  });

  test('works after a restart without a connection', async () => {
    await phone.launch();
    await switchTo(/Mum/);
    phone.api.disconnect('*');
    await phone.restart();

    await switchTo(/My number/);

    expect(screen.getByText('12,450')).toBeOnTheScreen();
  });
});

describe('a revoked number is erased from storage', () => {
  beforeEach(async () => {
    await phone.launch();
    await switchTo(/Mum/);
    await switchTo(/My number/);
    expect(await readStorage()).toMatch(LINKED_DATA);
    respondWithLinks([]);
  });

  test('when Home no longer lists it', async () => {
    await phone.restart();

    expect(await readStorage()).not.toMatch(LINKED_DATA);
  });

  test('when the family overview no longer lists it', async () => {
    await press(/^Switch number/);

    await press('Family overview');

    expect(await readStorage()).not.toMatch(LINKED_DATA);
  });

  test('when a request for it is refused', async () => {
    phone.api.refuse('GET /buckets', 403, {
      code: 'NUMBER_NOT_LINKED',
      message: 'Not linked.',
      msisdn: LINK.msisdn,
    });
    await switchTo(/Mum/);

    await press(/^Data/);

    expect(await readStorage()).not.toMatch(LINKED_DATA);
  });
});

test('a revoked active number is erased after a link starts the app on another tab', async () => {
  await phone.launch();
  await switchTo(/Mum/);
  phone.api.disconnect('GET /home');
  phone.api.refuse('GET /packs/advice', 403, {
    code: 'NUMBER_NOT_LINKED',
    message: 'Not linked.',
    msisdn: LINK.msisdn,
  });
  Linking.getInitialURL.mockResolvedValueOnce('seinpan://packs');

  await phone.restart();

  expect(await readStorage()).not.toMatch(LINKED_DATA);
});

describe('removing a number', () => {
  async function removeLink() {
    await phone.launch({ link: 'seinpan://linked-numbers' });
    await press(/Mum/);
    await press('Remove this number');
    await press('Remove');
  }

  test('keeps it and shows the error without a connection', async () => {
    phone.api.disconnect('DELETE /linked-accounts/{id}');

    await removeLink();

    expect(screen.getByText(/We could not reach Seinpan/)).toBeOnTheScreen();
    expect(await readStorage()).toContain(LINK.msisdn);
  });

  test('succeeds if the server has already removed it', async () => {
    phone.api.refuse('DELETE /linked-accounts/{id}', 404, {
      code: 'LINK_NOT_FOUND',
      message: 'Gone.',
    });

    await removeLink();

    expect(screen.getByText('The number is no longer linked')).toBeOnTheScreen();
  });
});

describe('linking a number', () => {
  test('is not offered at the limit', async () => {
    phone.api.respond('GET /app-config', { linkedAccounts: { maxCount: 1 } });

    await phone.launch({ link: 'seinpan://linked-numbers' });

    expect(screen.queryByRole('button', { name: 'Link a number' })).toBeNull();
  });

  test('keeps the form after a refusal', async () => {
    phone.api.refuse('POST /auth/otp/request', 409, {
      code: 'LINK_EXISTS',
      message: 'Already linked.',
    });
    await openLinkForm();

    await press('Send code');

    expect(screen.getByText('Already linked.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('09650777888')).toBeOnTheScreen();
  });

  test('succeeds on a retry whose first response was lost', async () => {
    phone.api.refuse('POST /auth/otp/verify', 409, { code: 'LINK_EXISTS', message: 'Linked.' });
    await openLinkForm();
    await press('Send code');

    await typeText('Verification code', '048213');

    expect(screen.getByText('Mum is linked')).toBeOnTheScreen();
  });

  test('asks before going back from a filled form', async () => {
    await openLinkForm();

    await press('Back');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('returns to the list without that question once it succeeds', async () => {
    phone.api.respond('POST /auth/otp/verify', { linkedAccount: LINK });
    await openLinkForm();
    await press('Send code');

    await typeText('Verification code', '048213');

    expect(screen.getByRole('button', { name: /Mum/ })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Nickname')).toBeNull();
  });

  test('does not navigate if the user left code entry before the response', async () => {
    phone.api.respond('POST /auth/otp/verify', { linkedAccount: LINK });
    phone.api.delay('POST /auth/otp/verify', SLOW_RESPONSE_MS);
    await openLinkForm();
    await press('Send code');
    await typeText('Verification code', '048213');
    await press('Back');

    await advanceTime(SLOW_RESPONSE_MS);

    expect(screen.queryByRole('button', { name: /^Switch number/ })).toBeNull();
  });

  test('goes on to code entry if a code was just sent', async () => {
    phone.api.refuse('POST /auth/otp/request', 429, {
      code: 'OTP_RESEND_TOO_SOON',
      message: 'Wait.',
      retryAfter: 40,
    });
    await openLinkForm();

    await press('Send code');

    expect(screen.getByLabelText('Verification code')).toBeOnTheScreen();
  });
});

test('the family overview lists numbers with alerts first', async () => {
  phone.api.respond('GET /family', { items: [buildMember(USER), buildMember(LINK, ['lowData'])] });

  await phone.launch({ link: 'seinpan://family' });

  const buttons = screen.getAllByRole('button', { name: /^Buy pack: / });
  expect(buttons[0]).toHaveAccessibleName('Buy pack: Mum');
});
