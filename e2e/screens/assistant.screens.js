import { getField, tap } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const QUESTIONS = ['how much data is left', 'where did my balance go', 'which pack is best'];

captureScreen('assistant', { path: '/assistant', states: ['loading', 'error', 'offline'] });

captureScreen('assistant-conversation', {
  path: '/assistant',
  async act(page, t) {
    for (const question of QUESTIONS) {
      await getField(page, t('assistant.question')).fill(question);
      await tap(page, t('assistant.send'));
    }
  },
});
