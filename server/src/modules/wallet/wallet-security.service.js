import { runTransaction } from '../../shared/db/database.js';
import { sendOtpBySms, verifyOtp } from '../otp/otp.service.js';
import { queueSubscriberSms } from '../sms/sms.service.js';
import { hashNrcDigits, resetNrcAttempts, verifyNrcDigits } from './nrc.service.js';
import { hashWalletPin, verifyWalletPin } from './wallet-pin.service.js';
import * as repository from './wallet.repository.js';
import { getBlockEnd, getWallet, getWalletByMsisdn } from './wallet.service.js';
import {
  nrcCorrectedSms,
  pinChangedSms,
  pinResetCodeSms,
  unfreezeCodeSms,
} from './wallet.texts.js';

const PIN_RESET_OTP = { purpose: 'walletPinReset', sms: pinResetCodeSms };
const UNFREEZE_OTP = { purpose: 'walletUnfreeze', sms: unfreezeCodeSms };

function buildOtpTarget(actor, { purpose }) {
  return { purpose, recipient: actor.msisdn, requesterId: actor.subscriptionId };
}

function sendWalletOtp(context, actor, otp, language) {
  return sendOtpBySms(context, buildOtpTarget(actor, otp), otp.sms[language]);
}

function updateWalletAndNotify(context, { subscriptionId }, values, smsTexts) {
  return runTransaction(context, async (context) => {
    await queueSubscriberSms(context, subscriptionId, smsTexts);
    await repository.updateOpenWallet(context.db, subscriptionId, values);
  });
}

export async function changeWalletPin(context, actor, { walletPin, newWalletPin }) {
  const wallet = await getWallet(context, actor.subscriptionId);
  await verifyWalletPin(context, wallet, walletPin);
  const pinHash = await hashWalletPin(context, newWalletPin);
  await updateWalletAndNotify(context, wallet, { pinHash }, pinChangedSms);
}

export async function sendPinResetCode(context, actor, language) {
  await getWallet(context, actor.subscriptionId);
  return sendWalletOtp(context, actor, PIN_RESET_OTP, language);
}

/** The NRC digits are verified first, so that a typing error in them does not consume the code. */
export async function resetWalletPin(context, actor, { code, nrcDigits, newWalletPin }) {
  const wallet = await getWallet(context, actor.subscriptionId);
  await verifyNrcDigits(context, { counterKey: wallet.id, wallets: [wallet], nrcDigits });
  await verifyOtp(context, buildOtpTarget(actor, PIN_RESET_OTP), code);
  const pinHash = await hashWalletPin(context, newWalletPin);
  const values = { pinHash, blockedUntil: getBlockEnd(context.clock.now()) };
  await updateWalletAndNotify(context, wallet, values, pinChangedSms);
}

export function freezeWallet(context, { subscriptionId }) {
  return repository.updateOpenWallet(context.db, subscriptionId, { frozenAt: context.clock.now() });
}

/** Takes the PIN too, so that a wrong one is reported before an SMS is sent. */
export async function sendUnfreezeCode(context, actor, { walletPin, language }) {
  await verifyWalletPin(context, await getWallet(context, actor.subscriptionId), walletPin);
  return sendWalletOtp(context, actor, UNFREEZE_OTP, language);
}

/** The PIN is verified first, so that a wrong one does not consume the code. */
export async function unfreezeWallet(context, actor, { code, walletPin }) {
  await verifyWalletPin(context, await getWallet(context, actor.subscriptionId), walletPin);
  await verifyOtp(context, buildOtpTarget(actor, UNFREEZE_OTP), code);
  await repository.updateOpenWallet(context.db, actor.subscriptionId, { frozenAt: null });
}

export function blockWalletDebits(context, subscriptionId) {
  return repository.updateWallet(context.db, subscriptionId, {
    blockedUntil: getBlockEnd(context.clock.now()),
  });
}

export async function correctNrcDigits(context, msisdn, nrcDigits) {
  const wallet = await getWalletByMsisdn(context, msisdn);
  const nrcHash = hashNrcDigits(context, wallet.subscriptionId, nrcDigits);
  await updateWalletAndNotify(context, wallet, { nrcHash }, nrcCorrectedSms);
  await resetNrcAttempts(context, wallet.id);
}
