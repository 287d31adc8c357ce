import { formatNumber } from '../../contract/format.js';

export const UNKNOWN_CODE_TEXT = {
  en: 'That code is not right. Check it and dial again.',
  my: 'ကုဒ် မမှန်ပါ။ စစ်ဆေးပြီး ပြန်ခေါ်ပါ။',
};

export const NO_LOAN_TEXT = { en: 'Nothing was borrowed.', my: 'ကြိုသုံးငွေ မယူထားပါ။' };

/** Joins the `{en, my}` entries of `lines` for each language, and skips the others. */
function joinLines(...lines) {
  const texts = lines.filter(Boolean);
  const joinLanguage = (language) => texts.map((text) => text[language]).join('\n');
  return { en: joinLanguage('en'), my: joinLanguage('my') };
}

function buildMoneyLine(englishLabel, burmeseLabel, amountMMK) {
  const amount = formatNumber(amountMMK);
  return { en: `${englishLabel} ${amount} MMK`, my: `${burmeseLabel} ${amount} ကျပ်` };
}

const buildBalanceLine = (mainMMK) => buildMoneyLine('Balance', 'လက်ကျန်', mainMMK);

const buildOwedLine = (owedMMK) => owedMMK > 0 && buildMoneyLine('You owe', 'ဆပ်ရန်', owedMMK);

export function buildBalanceText({ mainMMK, isExpired, dataMB, voiceMin, sms }, owedMMK) {
  const [data, minutes, messages] = [dataMB, voiceMin, sms].map(formatNumber);
  return joinLines(
    buildBalanceLine(mainMMK),
    isExpired && { en: 'Expired: top up to use it', my: 'သက်တမ်းကုန်ပြီး' },
    {
      en: `${data} MB, ${minutes} min, ${messages} SMS`,
      my: `${data} MB၊ ${minutes} မိနစ်၊ စာတို ${messages}`,
    },
    buildOwedLine(owedMMK),
  );
}

export function buildLoanMenuText(offers) {
  const offerLines = offers.map(({ amountMMK, feeMMK }, index) => {
    const [amount, fee] = [amountMMK, feeMMK].map(formatNumber);
    return {
      en: `${index + 1}. ${amount} MMK (fee ${fee})`,
      my: `${index + 1}. ${amount} ကျပ် (ဝန်ဆောင်ခ ${fee})`,
    };
  });
  const heading = { en: 'Emergency credit, repaid at your next top-up', my: 'ကြိုသုံးငွေ' };
  return joinLines(heading, ...offerLines);
}

/** Describes a top-up or a loan. */
export function buildTransactionText({ kind, amountMMK, mainBalanceMMK, holderDetails }) {
  const { loanRepayment, owedMMK = loanRepayment?.owedMMK } = holderDetails;
  return joinLines(
    kind === 'loan'
      ? buildMoneyLine('Borrowed', 'ကြိုသုံးငွေ', amountMMK)
      : buildMoneyLine('Topped up', 'ဖြည့်ငွေ', amountMMK),
    loanRepayment && buildMoneyLine('Credit repaid', 'ဆပ်ပြီး', loanRepayment.amountMMK),
    buildBalanceLine(mainBalanceMMK),
    buildOwedLine(owedMMK),
  );
}
