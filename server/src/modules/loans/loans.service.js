import { addDays } from '../../contract/myanmar-time.js';
import { creditMainBalance, debitMainBalance } from '../balances/main-balance.service.js';
import { getAccountBalance, lockAccounts } from '../ledger/ledger.service.js';
import { buildInternalPayment, executePayment } from '../payments/payments.service.js';
import { getSubscription } from '../subscriptions/subscriptions.service.js';
import { recordTransaction } from '../transactions/transactions.service.js';
import { loanErrors } from './loans.errors.js';
import * as repository from './loans.repository.js';

const AMOUNTS_MMK = [500, 1000];
const FEE_PERCENT = 10;
const MIN_ACTIVE_DAYS = 90;
const RECENT_LOAN_COUNT = 5;
const EMERGENCY_CREDIT = { systemAccount: 'emergencyCredit' };

export const LOAN_TERMS = {
  feePercent: FEE_PERCENT,
  minActiveDays: MIN_ACTIVE_DAYS,
  offers: AMOUNTS_MMK.map((amountMMK) => ({ amountMMK, feeMMK: (amountMMK * FEE_PERCENT) / 100 })),
};

const getEligibilityTime = (subscription) => addDays(subscription.activatedAt, MIN_ACTIVE_DAYS);

export async function getOwedAmount(context, subscriptionId) {
  return (await repository.selectActiveLoan(context.db, subscriptionId))?.owedMMK ?? 0;
}

export async function assertNothingOwed(context, subscriptionId) {
  const owedMMK = await getOwedAmount(context, subscriptionId);
  if (owedMMK > 0) throw loanErrors.LOAN_OUTSTANDING({ owedMMK });
}

export async function assertEligible(context, subscription) {
  await assertNothingOwed(context, subscription.id);
  const eligibleAt = getEligibilityTime(subscription);
  if (context.clock.now() < eligibleAt) throw loanErrors.LOAN_SUBSCRIPTION_TOO_NEW({ eligibleAt });
}

function describeEligibility(latestLoan, eligibleAt, now) {
  if (latestLoan?.owedMMK > 0) return 'loanOutstanding';
  return now < eligibleAt ? 'subscriptionTooNew' : 'eligible';
}

/** Resolves to `{eligibility, eligibleAt, loans}`, with the recent loans newest first. */
export async function getLoanStatus(context, subscriptionId) {
  const [subscription, loans] = await Promise.all([
    getSubscription(context, subscriptionId),
    repository.selectRecentLoans(context.db, subscriptionId, RECENT_LOAN_COUNT),
  ]);
  const eligibleAt = getEligibilityTime(subscription);
  const eligibility = describeEligibility(loans[0], eligibleAt, context.clock.now());
  return { eligibility, eligibleAt, loans };
}

function getOffer(amountMMK) {
  const offer = LOAN_TERMS.offers.find((candidate) => candidate.amountMMK === amountMMK);
  if (!offer) throw loanErrors.LOAN_AMOUNT_NOT_OFFERED({ amountsMMK: AMOUNTS_MMK });
  return offer;
}

/** Lends to the subscription that `payment.creatorId` names. */
export function takeLoan(context, payment, amountMMK) {
  const { id, creatorId: subscriptionId } = payment;
  return executePayment(context, payment, {
    async perform(context) {
      const { feeMMK } = getOffer(amountMMK);
      // Every change to a loan holds this lock, so the eligibility check stays true until commit.
      await lockAccounts(context, [subscriptionId]);
      const subscription = await getSubscription(context, subscriptionId);
      await assertEligible(context, subscription);

      const debt = { feeMMK, owedMMK: amountMMK + feeMMK };
      const takenAt = context.clock.now();
      await repository.insertLoan(context.db, { id, subscriptionId, amountMMK, ...debt, takenAt });
      const { toBalanceMMK } = await creditMainBalance(context, {
        transactionId: id,
        subscriptionId,
        from: EMERGENCY_CREDIT,
        amountMMK,
      });
      return {
        kind: 'loan',
        amountMMK,
        msisdn: subscription.msisdn,
        subscriptionId,
        mainChangeMMK: amountMMK,
        mainBalanceMMK: toBalanceMMK,
        holderDetails: debt,
      };
    },
  });
}

/**
 * Debits the debt, up to the whole balance, from a main balance that a top-up has just credited and
 * locked. Resolves to the fields for the top-up's receipt.
 */
export async function recoverLoan(context, { transactionId, subscription }) {
  const subscriptionId = subscription.id;
  const loan = await repository.selectActiveLoan(context.db, subscriptionId);
  if (!loan) return undefined;

  const amountMMK = Math.min(loan.owedMMK, await getAccountBalance(context, subscriptionId));
  const owedMMK = loan.owedMMK - amountMMK;
  const { id } = buildInternalPayment(subscriptionId, `loanRepay:${transactionId}`);
  const { fromBalanceMMK } = await debitMainBalance(context, {
    transactionId: id,
    subscriptionId,
    to: EMERGENCY_CREDIT,
    amountMMK,
  });
  const repaidAt = owedMMK === 0 ? context.clock.now() : null;
  await repository.updateLoan(context.db, loan.id, { owedMMK, repaidAt });
  await recordTransaction(context, {
    id,
    kind: 'loanRepay',
    amountMMK,
    paymentSource: 'main',
    msisdn: subscription.msisdn,
    subscriptionId,
    mainChangeMMK: -amountMMK,
    mainBalanceMMK: fromBalanceMMK,
    holderDetails: { owedMMK },
  });
  return { holderDetails: { loanRepayment: { amountMMK, owedMMK } } };
}
