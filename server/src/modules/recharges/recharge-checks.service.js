import { DAY_MS, MINUTE_MS, SECOND_MS, addMilliseconds } from '../../contract/myanmar-time.js';
import * as repository from './recharges.repository.js';
import { enqueueRechargeCheck, settleRecharge } from './recharges.service.js';

const FLAG_AFTER_MS = DAY_MS;
const OVERDUE_AFTER_MS = MINUTE_MS;
const CHECK_DELAY_MS = { min: 2 * SECOND_MS, max: 10 * MINUTE_MS };
const CHECK_DELAY_TO_AGE_RATIO = 0.25;

/** Resolves to the gateway's status, or to undefined if it gave none. */
async function requestStatus(context, recharge) {
  const { id, msisdn, operator, amountMMK, packId, isAcknowledged, flaggedAt } = recharge;
  const gateway = context.gateways.recharge;
  try {
    if (isAcknowledged || flaggedAt) return await gateway.getRechargeStatus(id);
    return await gateway.submitRecharge({ id, msisdn, operator, amountMMK, packId });
  } catch (error) {
    context.logger.warn({ error, rechargeId: id }, 'Recharge gateway gave no status');
    return undefined;
  }
}

async function scheduleNextCheck(context, recharge, isAcknowledged) {
  const now = context.clock.now();
  const ageMs = now - recharge.createdAt;
  const { min, max } = CHECK_DELAY_MS;
  const delayMs = Math.min(max, Math.max(min, ageMs * CHECK_DELAY_TO_AGE_RATIO));
  const isNewlyStuck = !recharge.flaggedAt && ageMs >= FLAG_AFTER_MS;
  if (isNewlyStuck) context.logger.error({ rechargeId: recharge.id }, 'Recharge needs staff');

  await repository.updateRecharge(context.db, recharge.id, {
    nextCheckAt: addMilliseconds(now, delayMs),
    ...(isAcknowledged && { isAcknowledged }),
    ...(isNewlyStuck && { flaggedAt: now }),
  });
  await enqueueRechargeCheck(context, recharge.id, delayMs / SECOND_MS);
}

/** Submits or polls a recharge. Only a final status from the gateway settles it. */
export async function checkRecharge(context, { id }) {
  const recharge = await repository.selectRecharge(context.db, id);
  if (!recharge) return;

  const status = await requestStatus(context, recharge);
  if (status === 'success' || status === 'failed') await settleRecharge(context, id, status);
  else await scheduleNextCheck(context, recharge, status === 'pending');
}

/** Replaces the checks that a killed worker holds, which the queue releases only after hours. */
export async function requeueOverdueRecharges(context) {
  const dueBefore = addMilliseconds(context.clock.now(), -OVERDUE_AFTER_MS);
  for (const { id } of await repository.selectOverdueRecharges(context.db, dueBefore)) {
    await enqueueRechargeCheck(context, id);
  }
}
