import { pruneOtpChallenges, revokeSentCodes } from './otp.service.js';

export default {
  jobs: { pruneOtpChallenges },
  schedules: { pruneOtpChallenges: '15 20 * * *' },
  listeners: {
    'subscription.simSwapped': revokeSentCodes,
    'subscription.terminated': revokeSentCodes,
  },
};
