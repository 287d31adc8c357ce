import { randomInt } from 'node:crypto';
import { addDays, getStartOfNextDay, toMyanmarDate } from '../../contract/myanmar-time.js';
import { executePayment } from '../payments/payments.service.js';
import { awardPrize } from '../prizes/prizes.service.js';
import { wheelErrors } from './wheel.errors.js';
import * as repository from './wheel.repository.js';

const PRIZE_VALIDITY_DAYS = 3;
const SPIN_RETENTION_DAYS = 30;
const PRIZE_SOURCE = {
  subtype: 'spin',
  name: 'Daily spin prize',
  nameMy: 'နေ့စဉ် ကံစမ်းဘီးဆု',
  screenName: 'Wheel',
};

const PRIZE_ODDS = [
  { oddsPercent: 40, id: 'nothing' },
  { oddsPercent: 35, id: 'data-20', dataMB: 20 },
  { oddsPercent: 15, id: 'voice-5', voiceMin: 5 },
  { oddsPercent: 9, id: 'data-100', dataMB: 100 },
  { oddsPercent: 1, id: 'data-500', dataMB: 500 },
].map(({ oddsPercent, id, dataMB = 0, voiceMin = 0 }) => ({
  oddsPercent,
  prize: { id, dataMB, voiceMin, validityDays: PRIZE_VALIDITY_DAYS },
}));

const PRIZE_BY_PERCENTILE = PRIZE_ODDS.flatMap(({ oddsPercent, prize }) =>
  Array(oddsPercent).fill(prize),
);

/** Maps an integer from 0 to 99 to its prize. */
export const selectPrize = (percentile) => PRIZE_BY_PERCENTILE[percentile];

export async function getWheelStatus(context, subscriptionId) {
  const now = context.clock.now();
  const spins = await repository.selectSpins(context.db, subscriptionId);
  const canSpin = !spins.some((spin) => spin.date === toMyanmarDate(now));
  return { canSpin, nextSpinAt: canSpin ? null : getStartOfNextDay(now), odds: PRIZE_ODDS, spins };
}

export function spinWheel(context, { subscriptionId, msisdn }, payment) {
  return executePayment(context, payment, {
    async perform(context) {
      const now = context.clock.now();
      const transactionId = payment.id;
      const prize = selectPrize(randomInt(PRIZE_BY_PERCENTILE.length));
      const spin = { subscriptionId, date: toMyanmarDate(now), transactionId, prize };
      if (!(await repository.insertSpin(context.db, spin))) {
        throw wheelErrors.SPIN_USED({ nextSpinAt: getStartOfNextDay(now) });
      }
      return awardPrize(context, { subscriptionId, msisdn, transactionId }, PRIZE_SOURCE, prize);
    },
  });
}

export function pruneWheelSpins(context) {
  const oldestDate = toMyanmarDate(addDays(context.clock.now(), -SPIN_RETENTION_DAYS));
  return repository.deleteSpinsBefore(context.db, oldestDate);
}
