import { formatMsisdn } from '../../contract/format.js';
import { runTransaction } from '../../shared/db/database.js';
import { runWithVerifiedHolder } from '../otp/holder-verification.service.js';
import { sendOtpBySms } from '../otp/otp.service.js';
import {
  getActiveSubscription,
  lockActiveSubscription,
} from '../subscriptions/subscriptions.service.js';
import { lockUser } from '../users/users.service.js';
import { linkErrors } from './linked-accounts.errors.js';
import * as repository from './linked-accounts.repository.js';
import { linkCodeSms } from './linked-accounts.texts.js';
import { notifyLinkCreated } from './notices.service.js';

export const MAX_LINK_COUNT = 5;

const buildLinkTarget = (actor, msisdn) => ({
  purpose: 'linkAccount',
  recipient: msisdn,
  requesterId: actor.subscriptionId,
});

export function listLinks(context, actor) {
  return repository.selectLinksByOwner(context.db, actor.userId);
}

async function assertLinkable(context, actor, msisdn) {
  if (msisdn === actor.msisdn) throw linkErrors.LINK_TO_OWN_NUMBER();

  const links = await listLinks(context, actor);
  if (links.some((link) => link.msisdn === msisdn)) throw linkErrors.LINK_EXISTS();
  if (links.length >= MAX_LINK_COUNT) {
    throw linkErrors.LINK_LIMIT_REACHED({ maxCount: MAX_LINK_COUNT });
  }
}

/** Asks the holder for consent, in the holder's language. */
export async function requestLinkCode(context, actor, { msisdn }) {
  const { language } = await getActiveSubscription(context, msisdn);
  await assertLinkable(context, actor, msisdn);
  return sendOtpBySms(
    context,
    buildLinkTarget(actor, msisdn),
    (code) => linkCodeSms(code, actor.msisdn)[language],
  );
}

/** Links a number whose holder has already consented. */
export function createLink(context, actor, { msisdn, nickname }) {
  return runTransaction(context, async (context) => {
    const subscription = await lockActiveSubscription(context, msisdn);
    await lockUser(context, actor.userId);
    await assertLinkable(context, actor, msisdn);
    const link = await repository.insertLink(context.db, {
      ownerUserId: actor.userId,
      subscriptionId: subscription.id,
      msisdn,
      nickname: nickname || formatMsisdn(msisdn),
      verifiedAt: context.clock.now(),
    });
    await notifyLinkCreated(context, link, actor.msisdn);
    return link;
  });
}

export async function verifyLinkCode(context, actor, { msisdn, code, nickname }) {
  // A refusal before the verification leaves the code usable.
  await assertLinkable(context, actor, msisdn);
  return runWithVerifiedHolder(context, buildLinkTarget(actor, msisdn), code, (context) =>
    createLink(context, actor, { msisdn, nickname }),
  );
}

export async function renameLink(context, actor, { id, nickname }) {
  const key = { id, ownerUserId: actor.userId };
  const link = await repository.updateOwnedLink(context.db, key, { nickname });
  if (!link) throw linkErrors.LINK_NOT_FOUND();
  return link;
}

export async function removeLink(context, actor, id) {
  const link = await repository.deleteOwnedLink(context.db, { id, ownerUserId: actor.userId });
  if (!link) throw linkErrors.LINK_NOT_FOUND();
}

/** The links that the subscription's user owns are deleted with that user. */
export function removeLinksToSubscription(context, subscriptionId) {
  return repository.deleteLinksBySubscription(context.db, subscriptionId);
}
