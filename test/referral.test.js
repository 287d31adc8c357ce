import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { press, setUpPhone, typeText } from './support/renderApp';

const phone = setUpPhone();

const SUMMARY = {
  code: 'MYC2DE7',
  terms: {
    entryWindowDays: 7,
    requiredSpendingMMK: 3000,
    rewardDataMB: 500,
    maxRewardsPerMonth: 10,
  },
  entryDeadline: '2027-01-15T00:00:00Z',
};

async function openInvite({ link = 'seinpan://invite', ...summaryFields } = {}) {
  phone.api.respond('GET /referrals/summary', { ...SUMMARY, ...summaryFields });
  await phone.launch({ link });
}

test('the shared text has the code and its link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openInvite();

  await press('Invite a friend');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/code MYC2DE7.* seinpan:\/\/invite\/MYC2DE7$/),
  });
});

test('a failure to share the card is shown', async () => {
  await openInvite();
  phone.nativeModules.shareViewAsImage.mockRejectedValue(new Error('No share target'));

  await press('Share card');

  expect(screen.getByText('Sharing did not work. Try again.')).toBeOnTheScreen();
});

test('an invitation link fills the code and sends nothing', async () => {
  await openInvite({ link: 'seinpan://invite/FR3NDQ9' });

  expect(screen.getByLabelText("Friend's code")).toHaveDisplayValue('FR3NDQ9');
  expect(phone.api.listRequests('POST /referrals')).toEqual([]);
});

test('an invitation link after the first days says why it is too late', async () => {
  await openInvite({ link: 'seinpan://invite/FR3NDQ9', entryDeadline: null });

  expect(screen.getByText(/works only in your first 7 days/)).toBeOnTheScreen();
});

test('a refused code stays in its field, with the reason', async () => {
  await openInvite();
  phone.api.refuse('POST /referrals', 404, {
    code: 'REFERRAL_CODE_NOT_FOUND',
    message: 'No such code.',
  });
  await typeText("Friend's code", 'WRONG23');

  await press('Use code');

  expect(screen.getByRole('alert')).toHaveTextContent('No such code.');
  expect(screen.getByLabelText("Friend's code")).toHaveDisplayValue('WRONG23');
});
