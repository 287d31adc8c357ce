import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../contract/myanmar-time.js';
import * as repository from './recharges.repository.js';
import { enqueueRechargeCheck, settleRecharge } from './recharges.service.js';

const FLAG_AFTER_MS = DAY_MS;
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

async function flagRecharge(context, id) {
  context.logger.error({ rechargeId: id }, 'Recharge is unresolved and needs staff');
  await repository.updateRecharge(context.db, id, { flaggedAt: context.clock.now() });
}

function getCheckDelaySeconds(ageMs) {
  const { min, max } = CHECK_DELAY_MS;
  return Math.min(max, Math.max(min, ageMs * CHECK_DELAY_TO_AGE_RATIO)) / SECOND_MS;
}

/** Submits or polls a recharge. Only a final status from the gateway settles it. */
export async function checkRecharge(context, { id }) {
  const recharge = await repository.selectRecharge(context.db, id);
  if (!recharge) return;

  const status = await requestStatus(context, recharge);
  if (status === 'success' || status === 'failed') {
    await settleRecharge(context, id, status);
    return;
  }
  if (status === 'pending' && !recharge.isAcknowledged) {
    await repository.updateRecharge(context.db, id, { isAcknowledged: true });
  }
  const ageMs = context.clock.now() - recharge.createdAt;
  if (ageMs >= FLAG_AFTER_MS && !recharge.flaggedAt) await flagRecharge(context, id);
  await enqueueRechargeCheck(context, id, getCheckDelaySeconds(ageMs));
}
