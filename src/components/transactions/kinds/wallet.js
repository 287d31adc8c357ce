import { useAccountStore } from '../../../lib/stores/accountStore';
import { loadTransferRequest } from '../../../lib/walletRequests';

const buildNoteRow = (note, t) => note && { label: t('wallet.receipt.note'), value: note };

function describeSentTransfer({ msisdn, recipientName, amountMMK, note }, format) {
  const { t } = format;
  return {
    icon: 'arrow-up-right',
    tone: 'info',
    title: t('wallet.receipt.to', { name: recipientName }),
    subtitle: note,
    successTitle: t('wallet.receipt.sent'),
    hasSourceRow: false,
    rows: [{ label: t('wallet.receipt.name'), value: recipientName }, buildNoteRow(note, t)],
    repeat: {
      label: t('wallet.send.again'),
      request: () => loadTransferRequest({ toMsisdn: msisdn, amountMMK, note }, format),
    },
  };
}

function describeReceivedTransfer({ senderMsisdn, senderName, note }, { t, formatMsisdn }) {
  return {
    icon: 'arrow-down-left',
    tone: 'success',
    title: t('wallet.receipt.from', { name: senderName }),
    subtitle: note,
    successTitle: t('wallet.receipt.received'),
    recipientRow: { label: t('wallet.receipt.sender'), value: formatMsisdn(senderMsisdn) },
    hasSourceRow: false,
    rows: [{ label: t('wallet.receipt.name'), value: senderName }, buildNoteRow(note, t)],
  };
}

function describeTransfer(transaction, format) {
  const isSender = transaction.senderMsisdn === useAccountStore.getState().user?.msisdn;
  return (isSender ? describeSentTransfer : describeReceivedTransfer)(transaction, format);
}

function describeDeposit(transaction, { t }) {
  return {
    icon: 'plus',
    tone: 'success',
    title: t('wallet.receipt.deposit'),
    subtitle: t('wallet.receipt.atStore'),
    successTitle: t('wallet.receipt.deposit'),
  };
}

function describeCashOut({ status }, { t }) {
  return {
    icon: 'log-out',
    tone: 'gold',
    title: t('wallet.receipt.cashOut'),
    successTitle: t('wallet.receipt.cashedOut'),
    recipientRow: undefined,
    statusTexts: {
      pending: { title: t('wallet.cashOut.waiting'), message: t('wallet.cashOut.showCode') },
      failed: { title: t('wallet.receipt.codeUnused'), message: t('wallet.receipt.codeRefunded') },
    },
    nextSteps: [
      status === 'pending' && {
        icon: 'hash',
        title: t('wallet.cashOut.viewCode'),
        screen: 'CashOut',
      },
    ],
  };
}

const DESCRIBE_BY_SUBTYPE = {
  transfer: describeTransfer,
  deposit: describeDeposit,
  cashOut: describeCashOut,
};

export function describeWallet(transaction, format) {
  return DESCRIBE_BY_SUBTYPE[transaction.subtype]?.(transaction, format);
}
