import { formatMsisdn } from '../../../lib/contract';
import { useAccountStore } from '../../../lib/stores/accountStore';
import { ON_NET_OPERATOR, buildTopUpRequest } from '../../../lib/walletRequests';

function describeRepeat({ msisdn, paymentSource, amountMMK, operator = ON_NET_OPERATOR }, format) {
  const label = format.t('topup.again');
  if (paymentSource === 'voucher') {
    return { label, screen: 'TopUp', params: { msisdn, voucherPin: '' } };
  }
  return {
    label,
    request: buildTopUpRequest({ msisdn, paymentSource, amountMMK, operator }, format),
  };
}

function listLoanRows({ amountMMK, owedMMK }, { t, formatMoney }) {
  return [
    { label: t('topup.loanRepaid'), value: `−${formatMoney(amountMMK)}`, isPrivate: true },
    owedMMK > 0 && { label: t('topup.loanOwed'), value: formatMoney(owedMMK), isPrivate: true },
  ];
}

export function describeTopup(transaction, format) {
  const { t } = format;
  const { msisdn, status, paymentSource, operator, loanRepayment } = transaction;
  const isActiveNumber = msisdn === useAccountStore.getState().activeMsisdn;
  return {
    icon: 'zap',
    tone: operator ? 'primary' : 'success',
    title: operator ? t('topup.operatorTitle', { operator }) : t('topup.transactionTitle'),
    // The contract's formatMsisdn has plain spaces, so a narrow row wraps between digit groups.
    subtitle: isActiveNumber ? t(`payment.sources.${paymentSource}`) : formatMsisdn(msisdn),
    successTitle: t('topup.complete'),
    rows: [
      operator && { label: t('payment.operator'), value: operator },
      ...(loanRepayment ? listLoanRows(loanRepayment, format) : []),
    ],
    repeat: describeRepeat(transaction, format),
    nextSteps: [
      isActiveNumber &&
        status === 'success' && {
          icon: 'package',
          title: t('topup.addPack'),
          subtitle: t('topup.addPackHint'),
          screen: 'Packs',
        },
    ],
  };
}
