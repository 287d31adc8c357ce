import { screen } from '@testing-library/react-native';
import { USER } from '../dev/fakeApi/fixtures';
import { press, setUpPhone, typeText } from './support/renderApp';

const phone = setUpPhone();
const QUESTIONS_ROUTE = 'POST /assistant/questions';

beforeEach(() => {
  const chips = [{ label: 'How much data is left?', topic: 'data' }];
  phone.api.respond('GET /assistant/greeting', { items: [{ text: 'Hello Thiri!', chips }] });
  phone.api.respond(QUESTIONS_ROUTE, { text: 'You have 3 GB of data left.' });
});

const launchAssistant = () => phone.launch({ link: 'seinpan://assistant' });

test('a chip asks its topic about the active number', async () => {
  await launchAssistant();

  await press('How much data is left?');

  expect(phone.api.listRequests(QUESTIONS_ROUTE)).toMatchObject([
    { body: { topic: 'data', msisdn: USER.msisdn } },
  ]);
});

test('a blank question cannot be sent', async () => {
  await launchAssistant();

  await typeText('Your question', '   ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a question that failed is answered after a retry, without being typed again', async () => {
  phone.api.fail(QUESTIONS_ROUTE);
  await launchAssistant();
  await typeText('Your question', 'data left?');
  await press('Send');
  phone.api.recover(QUESTIONS_ROUTE);

  await press('Try again');

  expect(screen.getAllByText('data left?')).toHaveLength(1);
  expect(screen.getByText('You have 3 GB of data left.')).toBeOnTheScreen();
});
