import { createLink } from '../../src/modules/linked-accounts/linked-accounts.service.js';

/** Links the holder's number to the owner's account without a code. Resolves to the link. */
export function linkNumber(context, ownerActor, holderActor, nickname) {
  return createLink(context, ownerActor, { msisdn: holderActor.msisdn, nickname });
}
