import { tapRow } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { createSubscriber, getTestLogin } from '../support/simulator';

captureScreen('home', { states: ['loading', 'error', 'offline', 'large-text'] });

captureScreen('home-new-sim', { arrange: () => getTestLogin('fresh') });

captureScreen('home-large-values', {
  arrange: () =>
    createSubscriber({
      name: 'Daw Khin Thandar Aye Myat Phyu Sin Lwin Oo',
      mainMMK: 10_000_000,
      packIds: ['combo-max', 'combo-max', 'combo-max', 'combo-max'],
    }),
});

captureScreen('home-breakdown', { act: (page, t) => tapRow(page, t('common.allowances.dataMB')) });

captureScreen('account', { path: '/account', height: 1400 });

captureScreen('account-appearance', {
  path: '/account',
  act: (page, t) => tapRow(page, t('account.theme')),
});

for (const path of ['packs', 'wallet', 'rewards', 'usage', 'family', 'credit']) {
  captureScreen(`large-text-${path}`, { path: `/${path}`, state: 'large-text' });
}
