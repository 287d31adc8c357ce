import { LINKS, QUESTIONS, buildGuide } from './chips.js';

/** The fixed answers to a reported problem, by topic. */
export const PROBLEM_GUIDES = {
  paymentProblem: buildGuide(
    'Check the payment in your history before you pay again. A failed payment costs nothing. If money is missing or went to the wrong number, call or visit a store with the reference on the receipt.',
    'ငွေ ထပ်မပေးမီ မှတ်တမ်းတွင် စစ်ကြည့်ပါ။ မအောင်မြင်သော ငွေပေးချေမှုအတွက် ငွေ မကုန်ပါ။ ငွေ မရောက်လျှင် သို့မဟုတ် နံပါတ် မှားသွားလျှင် ပြေစာအမှတ်နှင့်အတူ ဆိုင်သို့ ဖုန်းဆက်ပါ သို့မဟုတ် လာရောက်ပါ။',
    [LINKS.usage, LINKS.walletHistory, LINKS.stores],
  ),
  walletLocked: buildGuide(
    'Your wallet shows why it is locked and what to do next. Your money stays in it, and you can still receive more.',
    'ပိတ်ထားရသည့် အကြောင်းရင်းနှင့် ဆက်လုပ်ရမည့်အရာကို ပိုက်ဆံအိတ်တွင် ကြည့်နိုင်ပါသည်။ သင့်ငွေ မပျောက်ပါ၊ ငွေလည်း ဆက်လက်ခံနိုင်ပါသည်။',
    [LINKS.wallet, LINKS.stores],
  ),
  missingCode: buildGuide(
    'A code goes by SMS to the number that you entered. Check the number and that phone’s signal, then ask for a new code. Only the newest one works.',
    'ကုဒ်ကို သင်ရိုက်ထည့်သော နံပါတ်သို့ SMS ဖြင့် ပို့ပါသည်။ နံပါတ်နှင့် ထိုဖုန်း၏ လိုင်းကို စစ်ပြီး ကုဒ်အသစ် တောင်းပါ။ နောက်ဆုံး ကုဒ်သာ သုံး၍ ရပါသည်။',
    [LINKS.stores],
  ),
  network: buildGuide(
    'I can’t see the network from here. Check that you have data left, then turn airplane mode on and off. If that doesn’t help, call or visit a store.',
    'လိုင်းအခြေအနေကို ဤနေရာမှ မကြည့်နိုင်ပါ။ ဒေတာ ကျန်မကျန် စစ်ပြီး Airplane mode ကို ဖွင့်ကာ ပြန်ပိတ်ကြည့်ပါ။ အဆင်မပြေသေးပါက ဆိုင်သို့ ဖုန်းဆက်ပါ သို့မဟုတ် လာရောက်ပါ။',
    [QUESTIONS.data, LINKS.stores],
  ),
  simProblem: buildGuide(
    'For a lost or damaged SIM, call or visit a store. If someone else may have it, freeze your wallet in Security now.',
    'ဆင်းမ်ကတ် ပျောက်လျှင် သို့မဟုတ် ပျက်လျှင် ဆိုင်သို့ ဖုန်းဆက်ပါ သို့မဟုတ် လာရောက်ပါ။ သူများလက်ထဲ ရောက်နေနိုင်ပါက လုံခြုံရေးတွင် ပိုက်ဆံအိတ်ကို ချက်ချင်း ယာယီပိတ်ပါ။',
    [LINKS.stores, LINKS.security],
  ),
};
