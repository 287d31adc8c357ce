import { runTransaction } from '../../shared/db/database.js';
import { emitEvent } from '../../shared/modules.js';
import { sendOtpBySms, verifyOtp } from '../otp/otp.service.js';
import * as repository from './users.repository.js';
import { lockUser } from './users.service.js';
import { deletionCodeSms } from './users.texts.js';

class DryRunRollback extends Error {}

const buildDeletionTarget = (actor) => ({
  purpose: 'deleteAccount',
  recipient: actor.msisdn,
  requesterId: actor.subscriptionId,
});

/**
 * Erases the app account and keeps the subscription and the ledger. A `user.deleting` listener
 * erases its module's personal data, or throws an ApiError to refuse.
 */
export function deleteUser(context, actor) {
  return runTransaction(context, async (context) => {
    await lockUser(context, actor.userId);
    await emitEvent(context, 'user.deleting', { actor });
    await repository.deleteUser(context.db, actor.userId);
  });
}

/** Throws what deleteUser would throw, by running it in a transaction that always rolls back. */
async function assertDeletable(context, actor) {
  try {
    await runTransaction(context, async (context) => {
      await deleteUser(context, actor);
      throw new DryRunRollback();
    });
  } catch (error) {
    if (!(error instanceof DryRunRollback)) throw error;
  }
}

export async function requestDeletionCode(context, actor, language) {
  await assertDeletable(context, actor);
  return sendOtpBySms(context, buildDeletionTarget(actor), deletionCodeSms[language]);
}

export async function deleteAccount(context, actor, code) {
  await verifyOtp(context, buildDeletionTarget(actor), code);
  await deleteUser(context, actor);
}

/** Erases the app account of a terminated subscription, whose holder can no longer delete it. */
export function eraseTerminatedUser(context, { subscription }) {
  return repository.deleteUserBySubscription(context.db, subscription.id);
}
