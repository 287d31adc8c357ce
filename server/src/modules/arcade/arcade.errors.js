import { defineErrors } from '../../shared/errors.js';

export const arcadeErrors = defineErrors({
  PLAY_NOT_FOUND: {
    status: 404,
    en: 'We have no record of this game. Start a new one.',
    my: 'ဤကစားပွဲ မှတ်တမ်း မရှိပါ။ ပွဲအသစ် စပါ။',
  },
});
