import { pruneOtpChallenges } from './otp.service.js';

export default {
  jobs: { pruneOtpChallenges },
  schedules: { pruneOtpChallenges: '15 20 * * *' },
};
