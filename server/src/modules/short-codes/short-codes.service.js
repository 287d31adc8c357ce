import { parseInteger } from '../../contract/digits.js';
import { ApiError } from '../../shared/errors.js';
import { parseInput } from '../../shared/http/validation.js';
import { getBalance } from '../balances/balances.service.js';
import { assertEligible, getOwedAmount, LOAN_TERMS, takeLoan } from '../loans/loans.service.js';
import { buildInternalPayment } from '../payments/payments.service.js';
import { getActiveSubscription } from '../subscriptions/subscriptions.service.js';
import { topUpByVoucher } from '../topups/topups.service.js';
import { voucherPinField } from '../vouchers/vouchers.dto.js';
import * as texts from './short-codes.texts.js';

const PIN_PLACEHOLDER = '{pin}';

const buildFinalReply = (text) => ({ text, isFinal: true });

/** Returns what `dialedCode` has in place of the PIN of `template`, or undefined if it differs. */
function extractVoucherPin(template, dialedCode) {
  const [prefix, suffix] = template.split(PIN_PLACEHOLDER);
  if (!dialedCode.startsWith(prefix) || !dialedCode.endsWith(suffix)) return undefined;
  return dialedCode.slice(prefix.length, -suffix.length);
}

async function answerBalance(context, subscription) {
  const [balance, owedMMK] = await Promise.all([
    getBalance(context, subscription),
    getOwedAmount(context, subscription.id),
  ]);
  return buildFinalReply(texts.buildBalanceText(balance, owedMMK));
}

async function answerTopup(context, { msisdn }, payment, dialedPin) {
  const voucherPin = parseInput(voucherPinField(), dialedPin, 'voucherPin');
  const transaction = await topUpByVoucher(context, payment, { msisdn, voucherPin });
  return buildFinalReply(texts.buildTransactionText(transaction));
}

/** The first request gets a menu with the fees; only a choice from it borrows. */
async function answerLoan(context, subscription, payment, input) {
  if (input === undefined) {
    await assertEligible(context, subscription);
    return { text: texts.buildLoanMenuText(LOAN_TERMS.offers), isFinal: false };
  }
  const offer = LOAN_TERMS.offers[parseInteger(input).value - 1];
  if (!offer) return buildFinalReply(texts.NO_LOAN_TEXT);

  const transaction = await takeLoan(context, payment, offer.amountMMK);
  return buildFinalReply(texts.buildTransactionText(transaction));
}

async function routeRequest(context, subscription, { sessionId, dialedCode, input }) {
  const { SHORT_CODE_BALANCE, SHORT_CODE_LOAN, SHORT_CODE_TOPUP } = context.config;
  const payment = buildInternalPayment(subscription.id, `ussd:${sessionId}`);
  if (dialedCode === SHORT_CODE_BALANCE) return answerBalance(context, subscription);
  if (dialedCode === SHORT_CODE_LOAN) return answerLoan(context, subscription, payment, input);

  const dialedPin = extractVoucherPin(SHORT_CODE_TOPUP, dialedCode);
  if (dialedPin) return answerTopup(context, subscription, payment, dialedPin);
  return buildFinalReply(texts.UNKNOWN_CODE_TEXT);
}

/**
 * Answers one step of a USSD session with `{text, isFinal}`, in the subscriber's language. A refusal
 * is a reply too. A session moves money once: a repeated request gets the first result.
 */
export async function answerUssdRequest(context, request) {
  const subscription = await getActiveSubscription(context, request.msisdn);
  const reply = await routeRequest(context, subscription, request).catch((error) => {
    if (error instanceof ApiError) return buildFinalReply(error.messages);
    throw error;
  });
  return { ...reply, text: reply.text[subscription.language] };
}
