import { RATES_MMK } from '../usage/rating.js';
import { COMMON_QUESTIONS, LINKS, QUESTIONS, buildGuide } from './chips.js';
import { PROBLEM_GUIDES } from './problems.texts.js';

export const FALLBACK_MESSAGE = buildGuide(
  'Sorry, I didn’t understand that. Try other words, or choose a question below.',
  'စိတ်မကောင်းပါ၊ နားမလည်လိုက်ပါ။ အခြားစကားလုံးဖြင့် မေးကြည့်ပါ သို့မဟုတ် အောက်မှ မေးခွန်းတစ်ခု ရွေးပါ။',
  [...COMMON_QUESTIONS, LINKS.stores],
);

/** The answers that are the same for every subscriber, by topic. */
export const GUIDES = {
  ...PROBLEM_GUIDES,
  help: buildGuide(
    'I can check your balances, explain charges and find you a pack. I never spend your money.',
    'လက်ကျန် စစ်ပေးခြင်း၊ ငွေဖြတ်မှု ရှင်းပြခြင်းနှင့် ပက်ကေ့ချ် ရှာပေးခြင်းတို့ လုပ်ပေးနိုင်ပါသည်။ သင့်ငွေကို ဘယ်တော့မှ မသုံးပါ။',
    COMMON_QUESTIONS,
  ),
  thanks: buildGuide(
    'You’re welcome! Anything else?',
    'ရပါတယ်။ အခြား ဘာကူညီပေးရမလဲ။',
    COMMON_QUESTIONS,
  ),
  topup: buildGuide(
    'Scan or type a scratch card, or pay from your wallet. You can top up any number.',
    'ငွေဖြည့်ကတ်ကို Scan ဖတ်၍ဖြစ်စေ၊ ရိုက်ထည့်၍ဖြစ်စေ၊ ပိုက်ဆံအိတ်မှဖြစ်စေ မည်သည့်နံပါတ်ကိုမဆို ငွေဖြည့်နိုင်ပါသည်။',
    [LINKS.topup, LINKS.loan],
  ),
  builder: buildGuide(
    'Choose your own data, minutes and days. You see the price as you go.',
    'ဒေတာ၊ မိနစ်နှင့် ရက်ကို စိတ်ကြိုက် ရွေးပါ။ စျေးနှုန်းကို ချက်ချင်း မြင်ရပါမည်။',
    [LINKS.builder, QUESTIONS.advice],
  ),
  otherOperator: buildGuide(
    'Your wallet can top up and buy packs for numbers on any operator. If that operator refuses, you get your money back.',
    'ပိုက်ဆံအိတ်ဖြင့် မည်သည့် အော်ပရေတာ နံပါတ်ကိုမဆို ငွေဖြည့်နိုင်၊ ပက်ကေ့ချ် ဝယ်ပေးနိုင်ပါသည်။ မအောင်မြင်ပါက ငွေပြန်အမ်းပါသည်။',
    [LINKS.wallet, LINKS.topup],
  ),
  transfer: buildGuide(
    'Send, receive and cash out from your wallet. Every payment needs your wallet PIN, so I can’t make one for you.',
    'ပိုက်ဆံအိတ်မှ ငွေလွှဲ၊ ငွေလက်ခံ၊ ငွေထုတ်နိုင်ပါသည်။ ငွေပေးချေတိုင်း သင့် PIN လိုသဖြင့် သင့်ကိုယ်စား လုပ်ပေး၍ မရပါ။',
    [LINKS.wallet],
  ),
  cash: buildGuide(
    'Pay cash into your wallet at any store. To take cash out, make a code in your wallet and show it at the counter.',
    'မည်သည့်ဆိုင်တွင်မဆို ပိုက်ဆံအိတ်ထဲ ငွေသွင်းနိုင်ပါသည်။ ငွေထုတ်လိုပါက ပိုက်ဆံအိတ်တွင် ကုဒ်ယူပြီး ကောင်တာတွင် ပြပါ။',
    [LINKS.wallet, LINKS.stores],
  ),
  gift: buildGuide(
    'Your balance and data can’t move to another number. You can top that number up, or buy it a pack from your wallet.',
    'လက်ကျန်ငွေနှင့် ဒေတာကို အခြားနံပါတ်သို့ လွှဲ၍ မရပါ။ ထိုနံပါတ်ကို ငွေဖြည့်ပေးနိုင်သလို ပိုက်ဆံအိတ်ဖြင့် ပက်ကေ့ချ်လည်း ဝယ်ပေးနိုင်ပါသည်။',
    [LINKS.topup, LINKS.wallet, LINKS.linkedNumbers],
  ),
  rates: buildGuide(
    `Outside a pack, a minute costs ${RATES_MMK.voiceMin} MMK, an SMS ${RATES_MMK.sms} MMK and an MB ${RATES_MMK.dataMB} MMK.`,
    `ပက်ကေ့ချ် ပြင်ပတွင် 1 မိနစ် ${RATES_MMK.voiceMin} ကျပ်၊ စာတို 1 စောင် ${RATES_MMK.sms} ကျပ်၊ 1 MB ${RATES_MMK.dataMB} ကျပ် ကျသင့်ပါသည်။`,
    [LINKS.packs, QUESTIONS.advice],
  ),
  roaming: buildGuide(
    'I have no details on roaming or calls abroad. Call or visit a store to ask our staff.',
    'နိုင်ငံခြားတွင် သုံးခြင်းနှင့် နိုင်ငံခြားသို့ ခေါ်ဆိုခြင်းအကြောင်း အချက်အလက် မရှိပါ။ ဆိုင်သို့ ဖုန်းဆက်၍ဖြစ်စေ၊ လာရောက်၍ဖြစ်စေ မေးမြန်းပါ။',
    [LINKS.stores],
  ),
  account: buildGuide(
    'Sign out in Account, or delete your app account in your profile. Your number and its balances stay either way.',
    'အကောင့်စာမျက်နှာတွင် အကောင့်ထွက်နိုင်ပြီး ပရိုဖိုင်တွင် အက်ပ်အကောင့်ကို ဖျက်နိုင်ပါသည်။ သင့်နံပါတ်နှင့် လက်ကျန်များ မပျက်ပါ။',
    [LINKS.account, LINKS.profile],
  ),
  protection: buildGuide(
    'With balance protection on, data stops when your packs run out, instead of spending your main balance.',
    'လက်ကျန်ငွေ ကာကွယ်မှု ဖွင့်ထားပါက ပက်ကေ့ချ် ကုန်လျှင် မူရင်းလက်ကျန်မှ မဖြတ်ဘဲ ဒေတာ ရပ်သွားပါမည်။',
    [LINKS.protection, QUESTIONS.spending],
  ),
  security: buildGuide(
    'In Security you can sign out other phones and freeze your wallet. Reset a forgotten PIN in your wallet. Never tell anyone your PIN or an SMS code, not even Seinpan staff.',
    'လုံခြုံရေးတွင် အခြားဖုန်းများမှ အကောင့်ထွက်နိုင်ပြီး ပိုက်ဆံအိတ်ကို ယာယီပိတ်နိုင်ပါသည်။ PIN မေ့လျှင် ပိုက်ဆံအိတ်တွင် အသစ် သတ်မှတ်ပါ။ PIN နှင့် SMS ကုဒ်ကို စိန်ပန်း ဝန်ထမ်းအပါအဝင် မည်သူ့ကိုမျှ မပြောပါနှင့်။',
    [LINKS.security, LINKS.wallet, LINKS.stores],
  ),
  family: buildGuide(
    'Link a family member’s or friend’s number to see its balances, top it up and buy its packs.',
    'မိသားစု သို့မဟုတ် သူငယ်ချင်း၏ နံပါတ်ကို ချိတ်ပြီး လက်ကျန် ကြည့်နိုင်၊ ငွေဖြည့်နိုင်၊ ပက်ကေ့ချ် ဝယ်ပေးနိုင်ပါသည်။',
    [LINKS.linkedNumbers],
  ),
  invite: buildGuide(
    'Share your code. When a new friend enters it and starts using Seinpan, you both get free data.',
    'သင့်ကုဒ်ကို မျှဝေပါ။ သူငယ်ချင်းအသစ်က ကုဒ်ထည့်ပြီး စတင်သုံးလျှင် နှစ်ဦးစလုံး ဒေတာ အခမဲ့ ရပါမည်။',
    [LINKS.invite],
  ),
  broadband: buildGuide(
    'Link your home broadband account to see its due date and pay from your wallet.',
    'အိမ်သုံး အင်တာနက် အကောင့်ကို ချိတ်ပြီး ငွေပေးရမည့်ရက် ကြည့်နိုင်၊ ပိုက်ဆံအိတ်မှ ပေးချေနိုင်ပါသည်။',
    [LINKS.broadband],
  ),
  sim: buildGuide(
    'Pick a number you like and we deliver the SIM to your door. You can follow each order in the app.',
    'ကြိုက်သော နံပါတ်ကို ရွေးပါ၊ ဆင်းမ်ကတ်ကို အိမ်အရောက် ပို့ပေးပါမည်။ အော်ဒါ အခြေအနေကို အက်ပ်တွင် ကြည့်နိုင်ပါသည်။',
    [LINKS.numbers, LINKS.simOrders],
  ),
  stores: buildGuide(
    'See each store’s address, phone number and opening hours.',
    'ဆိုင်တစ်ဆိုင်ချင်း၏ လိပ်စာ၊ ဖုန်းနံပါတ်နှင့် ဖွင့်ချိန်ကို ကြည့်နိုင်ပါသည်။',
    [LINKS.stores],
  ),
  support: buildGuide(
    'I’m an automatic assistant. To speak to our staff, call or visit a store. For a payment, have its reference ready.',
    'ဤသည်မှာ အလိုအလျောက် ဖြေကြားစနစ် ဖြစ်ပါသည်။ ဝန်ထမ်းနှင့် ပြောလိုပါက ဆိုင်သို့ ဖုန်းဆက်ပါ သို့မဟုတ် လာရောက်ပါ။ ငွေပေးချေမှုအတွက် ပြေစာအမှတ် အသင့်ယူထားပါ။',
    [LINKS.stores, LINKS.usage],
  ),
  media: buildGuide(
    'Watch short videos, or listen to local and international music for free.',
    'ဗီဒီယိုတိုများ ကြည့်နိုင်ပြီး ပြည်တွင်းပြည်ပ သီချင်းများကို အခမဲ့ နားဆင်နိုင်ပါသည်။',
    [LINKS.videos, LINKS.music],
  ),
  profile: buildGuide(
    'Change your name, email, other numbers and language in your profile.',
    'အမည်၊ အီးမေးလ်၊ အရန်နံပါတ်နှင့် ဘာသာစကားကို ပရိုဖိုင်တွင် ပြောင်းနိုင်ပါသည်။',
    [LINKS.profile],
  ),
};
