import { describeBroadband } from './kinds/broadband';
import { describeGame } from './kinds/game';
import { describeLoan } from './kinds/loan';
import { describeLoanRepay } from './kinds/loanRepay';
import { describePack } from './kinds/pack';
import { describeReversal } from './kinds/reversal';
import { describeSimOrder } from './kinds/simOrder';
import { describeTopup } from './kinds/topup';
import { describeUsage } from './kinds/usage';
import { describeWallet } from './kinds/wallet';

const DESCRIBE_BY_KIND = {
  broadband: describeBroadband,
  game: describeGame,
  loan: describeLoan,
  loanRepay: describeLoanRepay,
  pack: describePack,
  reversal: describeReversal,
  simOrder: describeSimOrder,
  topup: describeTopup,
  usage: describeUsage,
  wallet: describeWallet,
};

/**
 * Says how a transaction reads in a list (`icon`, `tone`, `title`, `subtitle`) and on its receipt
 * (`successTitle`, `rows`, `recipientRow`, and `nextSteps`, each `{icon, title, subtitle, screen,
 * params}`). The defaults also cover a kind that is newer than this app.
 */
export function describeTransaction(transaction, format) {
  const { t, formatMsisdn } = format;
  return {
    icon: 'file-text',
    tone: 'info',
    title: t('payment.payment'),
    successTitle: t('payment.complete'),
    recipientRow: transaction.msisdn && {
      label: t('payment.to'),
      value: formatMsisdn(transaction.msisdn),
    },
    rows: [],
    nextSteps: [],
    ...DESCRIBE_BY_KIND[transaction.kind]?.(transaction, format),
  };
}
