import { AmountField } from '../../components/AmountField';
import { useFormat } from '../../hooks/useFormat';
import { parseAmount } from '../../lib/amounts';
import { parseInteger } from '../../lib/contract';

const getRange = (wallet) => ({ maxMMK: wallet.remainingDailyLimitMMK });

/** Returns the amount of a transfer or cash-out as typed, or undefined if it is not allowed. */
export const parseOutgoingAmount = (text, wallet) => parseAmount(text, getRange(wallet)).amountMMK;

/** The amount of a transfer or cash-out, within what is left of the daily limit. */
export function OutgoingAmountField({ wallet, ...props }) {
  const { t, formatMoney } = useFormat();
  const amount = formatMoney(wallet.remainingDailyLimitMMK);
  const isOverLimit = parseInteger(props.value).value > wallet.remainingDailyLimitMMK;
  return (
    <AmountField
      range={getRange(wallet)}
      hint={t('wallet.send.limitLeft', { amount })}
      rangeError={isOverLimit ? t('wallet.send.overLimit', { amount }) : undefined}
      {...props}
    />
  );
}
