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
 * Says how a transaction reads. The defaults also cover a kind that is newer than this app.
 * - In a list: `icon`, `tone`, `title`, `subtitle`.
 * - On its receipt: `successTitle`, `statusTexts` (`{pending, failed}`, each `{title, message}`),
 *   `recipientRow`, `hasSourceRow`, and `rows` (`isPrivate` keeps one out of a shared picture).
 * - After it: `nextSteps` (each `{icon, title, subtitle, screen, params}`) and `repeat`
 *   (`{label, screen, params}` or `{label, request}`).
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
    hasSourceRow: true,
    rows: [],
    nextSteps: [],
    ...DESCRIBE_BY_KIND[transaction.kind]?.(transaction, format),
  };
}
