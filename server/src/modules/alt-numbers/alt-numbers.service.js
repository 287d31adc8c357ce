import { runTransaction } from '../../shared/db/database.js';
import { sendOtpBySms, verifyOtp } from '../otp/otp.service.js';
import { lockUser } from '../users/users.service.js';
import { altNumberErrors } from './alt-numbers.errors.js';
import * as repository from './alt-numbers.repository.js';
import { altNumberCodeSms } from './alt-numbers.texts.js';

export const MAX_ALT_NUMBER_COUNT = 2;

const buildAltNumberTarget = (actor, msisdn) => ({
  purpose: 'altNumber',
  recipient: msisdn,
  requesterId: actor.subscriptionId,
});

export function listAltNumbers(context, userId) {
  return repository.selectAltNumbers(context.db, userId);
}

async function assertAddable(context, actor, msisdn) {
  const altNumbers = await listAltNumbers(context, actor.userId);
  if (msisdn === actor.msisdn || altNumbers.some((altNumber) => altNumber.msisdn === msisdn)) {
    throw altNumberErrors.ALT_NUMBER_EXISTS();
  }
  if (altNumbers.length >= MAX_ALT_NUMBER_COUNT) {
    throw altNumberErrors.ALT_NUMBER_LIMIT_REACHED({ maxCount: MAX_ALT_NUMBER_COUNT });
  }
}

export async function requestAltNumberCode(context, actor, { msisdn, language }) {
  await assertAddable(context, actor, msisdn);
  return sendOtpBySms(
    context,
    buildAltNumberTarget(actor, msisdn),
    (code) => altNumberCodeSms(code, actor.msisdn)[language],
  );
}

/** Adds a number that is already verified. */
export function createAltNumber(context, actor, msisdn) {
  return runTransaction(context, async (context) => {
    await lockUser(context, actor.userId);
    await assertAddable(context, actor, msisdn);
    const verifiedAt = context.clock.now();
    return repository.insertAltNumber(context.db, { userId: actor.userId, msisdn, verifiedAt });
  });
}

export async function verifyAltNumberCode(context, actor, { msisdn, code }) {
  // A refusal before verifyOtp leaves the code usable.
  await assertAddable(context, actor, msisdn);
  await verifyOtp(context, buildAltNumberTarget(actor, msisdn), code);
  return createAltNumber(context, actor, msisdn);
}

export async function removeAltNumber(context, actor, id) {
  const altNumber = await repository.deleteAltNumber(context.db, { id, userId: actor.userId });
  if (!altNumber) throw altNumberErrors.ALT_NUMBER_NOT_FOUND();
}

/** Takes a terminated number off every profile, since its next holder is someone else. */
export function removeTerminatedNumber(context, { subscription }) {
  return repository.deleteAltNumbersByMsisdn(context.db, subscription.msisdn);
}
