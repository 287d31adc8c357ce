import { pruneRewardClaims } from './claims.service.js';
import { rewardImportRow } from './rewards.dto.js';
import { rewardRoutes } from './rewards.routes.js';
import { saveRewards } from './rewards.service.js';

export default {
  routes: rewardRoutes,
  jobs: { pruneRewardClaims },
  schedules: { pruneRewardClaims: '40 20 * * *' },
  imports: { rewards: { rowSchema: rewardImportRow, keyField: 'id', saveRows: saveRewards } },
};
