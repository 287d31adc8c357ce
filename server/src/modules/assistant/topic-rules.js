const BALANCE = 'balance|credit|money|bill|airtime|kyat|mmk|ဘေလ်|လက်ကျန်|ငွေ|ပိုက်ဆံ';
const DATA = 'data|internet|mb|gb|ဒေတာ|အင်တာနက်';
const PACK = 'pack|package|plan|bundle|ပက်ကေ့|ပလန်';
const ASKS_AMOUNT = 'left|remain|how much|how many|check|ကျန်|ဘယ်လောက်|စစ်';

/**
 * Each rule is `[topic, ...groups]`, and matches a question that has one `|`-separated keyword of
 * every group. The first matching rule wins, so specific rules precede general ones.
 */
export const TOPIC_RULES = [
  ['renewals', 'renew|renewal|autorenew|unsubscribe|subscription|သက်တမ်းတိုး|အလိုအလျောက်'],
  ['security', 'stolen|hack|scam|fraud|freeze|security|otp|password|device|ခိုး|လိမ်|လုံခြုံ|စကားဝှက်'],
  ['security', 'lost my phone|lost phone|phone is lost|lost my sim|ဖုန်းပျောက်|ကတ်ပျောက်'],
  ['security', 'pin|ပင်နံပါတ်', 'forgot|forget|reset|change|lock|မေ့|ပြောင်း'],
  ['broadband', 'broadband|wifi|wi-fi|fiber|fibre|ftth|home internet|အိမ်သုံး|ဝိုင်ဖိုင်|ဖိုက်ဘာ'],
  ['loan', 'loan|borrow|emergency|owe|debt|advance|ကြိုသုံး|ချေး|အကြွေး|အရေးပေါ်'],
  [
    'otherOperator',
    'mpt|atom|ooredoo|mytel|mec|telenor|other operator|another operator|အခြားအော်ပရေတာ',
  ],
  ['transfer', 'send|transfer|receive|cash out|withdraw|လွှဲ|ငွေထုတ်|ငွေလက်ခံ', `${BALANCE}|cash`],
  ['wallet', 'wallet|ပိုက်ဆံအိတ်|ဝေါလက်'],
  ['protection', 'protect|protection|ကာကွယ်'],
  ['topup', 'top up|topup|top-up|recharge|refill|scratch|voucher|ငွေဖြည့်|ဘေလ်ဖြည့်|ငွေထည့်|ဘေလ်ထည့်'],
  ['topup', 'add|ဖြည့်', BALANCE],
  ['expiry', 'expire|expiry|valid|validity|သက်တမ်း'],
  ['spending', 'deduct|deduction|charge|spend|spent|ဖြတ်|နှုတ်|နုတ်'],
  [
    'spending',
    BALANCE,
    'go|gone|went|missing|disappear|lost|drop|dropped|less|eat|ပျောက်|ဘယ်ရောက်|လျော့|ကုန်သွား',
  ],
  ['invite', 'invite|refer|referral|ဖိတ်'],
  ['games', 'game|gem|spin|wheel|coin|prize|play|ဂိမ်း|ကံစမ်း|ကျောက်မျက်|ရတနာ|ဒင်္ဂါး'],
  ['offers', 'offer|promo|promotion|discount|deal|free|ပရိုမိုး|ကမ်းလှမ်း|လျှော့|အထူး|အခမဲ့'],
  ['builder', 'build|custom|customize|စိတ်ကြိုက်', `${PACK}|${DATA}`],
  ['advice', 'recommend|suggest|advice|best|cheap|cheapest|အကြံ|အကောင်းဆုံး|အသက်သာ|သင့်တော်'],
  ['advice', 'buy|purchase|need|want|which|ဝယ်|လိုချင်', `${PACK}|${DATA}|minute|မိနစ်`],
  ['usage', 'usage|history|used|did i use|သုံးစွဲ|သုံးထား|သုံးပြီး|မှတ်တမ်း'],
  ['data', DATA],
  ['data', PACK, ASKS_AMOUNT],
  ['support', 'human|agent|staff|complain|complaint|support|call center|call centre|ဝန်ထမ်း|တိုင်ကြား'],
  ['voice', 'minute|min|voice|call|talk|မိနစ်|ဖုန်းပြော|ဖုန်းခေါ်'],
  ['sms', 'sms|text|message|စာတို|မက်ဆေ့'],
  ['advice', `${PACK}|price|စျေး|ဈေး`],
  ['vip', 'vip|tier|reward|silver|gold|platinum|partner|ဆုလာဘ်|အဆင့်|ဗွီအိုင်ပီ'],
  ['family', 'family|link|mother|father|child|children|မိသားစု|ချိတ်|အမေ|အဖေ'],
  ['sim', 'sim|esim|delivery|order|reserve|new number|ဆင်းမ်|ဆင်းကတ်|နံပါတ်လှ|နံပါတ်အသစ်'],
  ['stores', 'store|shop|branch|office|near|nearest|ဆိုင်|ရုံး'],
  ['media', 'video|music|song|k-pop|kpop|ဗီဒီယို|သီချင်း|တေးဂီတ'],
  ['profile', 'profile|language|email|name|burmese|english|ပရိုဖိုင်|ဘာသာစကား|အီးမေးလ်|အမည်'],
  ['balance', BALANCE],
  ['thanks', 'thank|thx|ကျေးဇူး'],
  ['help', 'hi|hello|hey|help|mingalaba|mingalabar|မင်္ဂလာ|အကူအညီ|ကူညီ'],
];
