import { sendOtp, verifyOtp } from '../otp/otp.service.js';
import * as repository from './users.repository.js';
import { emailCodeMail } from './users.texts.js';

const buildEmailTarget = (actor, email) => ({
  purpose: 'verifyEmail',
  recipient: email,
  requesterId: actor.subscriptionId,
});

export function requestEmailCode(context, actor, { email, language }) {
  return sendOtp(context, buildEmailTarget(actor, email), (code) =>
    context.gateways.mail.sendMail({ to: email, ...emailCodeMail[language](code) }),
  );
}

/** An address is stored only once it is verified, so a mistyped one never replaces the current one. */
export async function verifyEmail(context, actor, { email, code }) {
  await verifyOtp(context, buildEmailTarget(actor, email), code);
  await repository.updateUser(context.db, actor.userId, { email });
}

export function removeEmail(context, actor) {
  return repository.updateUser(context.db, actor.userId, { email: null });
}
