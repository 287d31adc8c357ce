import { httpErrors } from '../../shared/http/http.errors.js';
import { presentAltNumber } from '../alt-numbers/alt-numbers.dto.js';
import { requestAltNumberCode, verifyAltNumberCode } from '../alt-numbers/alt-numbers.service.js';
import { presentLink } from '../linked-accounts/linked-accounts.dto.js';
import { requestLinkCode, verifyLinkCode } from '../linked-accounts/linked-accounts.service.js';
import { requestSignInCode, signIn } from './auth.service.js';

/** What `/auth/otp/*` does for each purpose. Only `signIn` is public, and only it yields a token. */
const PURPOSE_HANDLERS = {
  signIn: {
    isPublic: true,
    requestCode: (context, actor, input) => requestSignInCode(context, input),
    verifyCode: (context, actor, input) => signIn(context, input),
  },
  linkAccount: {
    requestCode: requestLinkCode,
    verifyCode: async (context, actor, input) => ({
      linkedAccount: presentLink(await verifyLinkCode(context, actor, input)),
    }),
  },
  altNumber: {
    requestCode: requestAltNumberCode,
    verifyCode: async (context, actor, input) => ({
      altNumber: presentAltNumber(await verifyAltNumberCode(context, actor, input)),
    }),
  },
};

export const PURPOSES = Object.keys(PURPOSE_HANDLERS);

function getPurposeHandler(actor, purpose) {
  const handler = PURPOSE_HANDLERS[purpose];
  if (!handler.isPublic && !actor) throw httpErrors.UNAUTHENTICATED();
  return handler;
}

export async function requestCode(context, actor, input) {
  const result = await getPurposeHandler(actor, input.purpose).requestCode(context, actor, input);
  return { msisdn: input.msisdn, ...result };
}

export function verifyCode(context, actor, input) {
  return getPurposeHandler(actor, input.purpose).verifyCode(context, actor, input);
}
