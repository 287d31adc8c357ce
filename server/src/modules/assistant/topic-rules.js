const BALANCE =
  'balance|balence|credit|money|bill|airtime|kyat|mmk|ဘေလ်|ဖုန်းဘေ|ဘေစစ်|ဘေဖြည့်|လက်ကျန်|ငွေ|ပိုက်ဆံ';
const DATA = 'data|internet|mb|gb|ဒေတာ|အင်တာနက်';
const PACK = 'pack|package|plan|bundle|ပက်ကေ့|ပလန်';
const CALLS = 'minute|min|voice|call|talk|မိနစ်|ဖုန်းပြော|ဖုန်းခေါ်';
const SMS = 'sms|text|message|စာတို|မက်ဆေ့';
const SIM = 'sim|esim|ဆင်းမ်|ဆင်းကတ်|ဆင်းကဒ်';
const WALLET = 'wallet|ပိုက်ဆံအိတ်|ဝေါလက်';
const TOPUP =
  'top up|topped up|topup|top-up|recharge|refill|scratch|voucher|ငွေဖြည့်|ဘေလ်ဖြည့်|ငွေထည့်|ဘေလ်ထည့်';
const SEND = 'send|sent|transfer|transferred|လွှဲ|ပို့';
const RELATIVE = 'family|mother|father|wife|husband|child|children|မိသားစု|အမေ|အဖေ';
const ASKS_AMOUNT = 'left|remain|how much|how many|check|ကျန်|ဘယ်လောက်|စစ်';
const NOT_RECEIVED =
  'didnt get|didnt arrive|didnt come|didnt receive|not get|not arrive|not come|not receive|never got|never arrive|မဝင်|မရောက်|မလာ';

/**
 * Each rule is `[topic, ...groups]`, and matches a question that has one `|`-separated keyword of
 * every group. The first matching rule wins, so specific rules precede general ones. Keywords have
 * no apostrophes.
 */
export const TOPIC_RULES = [
  ['renewals', 'renew|renewal|autorenew|unsubscribe|subscription|သက်တမ်းတိုး|အလိုအလျောက်'],
  ['renewals', 'cancel|stop|ဖျက်|ရပ်ချင်', PACK],
  ['missingCode', 'code|otp|ကုဒ်', NOT_RECEIVED],
  ['simProblem', SIM, 'lost|stolen|broken|damage|replace|not work|ပျောက်|ပျက်'],
  ['security', 'stolen|hack|scam|fraud|freeze|security|otp|password|device|ခိုး|လိမ်|လုံခြုံ|စကားဝှက်'],
  ['security', 'lost my phone|lost phone|phone is lost|ဖုန်းပျောက်|ကတ်ပျောက်'],
  ['security', 'pin|ပင်နံပါတ်', 'forgot|forget|reset|change|lock|မေ့|ပြောင်း'],
  ['walletLocked', WALLET, 'lock|block|frozen|unlock|ပိတ်သွား|ပိတ်ခံ|ပိတ်နေ|လော့'],
  ['account', 'delete|close my|ဖျက်|ပိတ်', 'account|အကောင့်'],
  ['account', 'log out|logout|sign out|အကောင့်ထွက်'],
  ['broadband', 'broadband|wifi|wi-fi|fiber|fibre|ftth|home internet|အိမ်သုံး|ဝိုင်ဖိုင်|ဖိုက်ဘာ'],
  ['loan', 'loan|borrow|emergency|owe|debt|advance|ကြိုသုံး|ချေး|အကြွေး|အရေးပေါ်'],
  ['paymentProblem', 'refund|money back|ပြန်အမ်း'],
  [
    'paymentProblem',
    `${TOPUP}|${SEND}|${PACK}|payment|paid|ငွေ|ပိုက်ဆံ`,
    `${NOT_RECEIVED}|fail|wrong|mistake|not work|pending|twice|cant buy|မှား|လို့မရ|မအောင်မြင်`,
  ],
  [
    'network',
    'signal|coverage|slow|no service|no network|bad network|network problem|လိုင်းမ|လိုင်းကျ|နှေး',
  ],
  [
    'network',
    `${DATA}|${CALLS}`,
    'not work|doesnt work|cant use|cant call|သုံးမရ|သုံးလို့မရ|ခေါ်မရ|ခေါ်လို့မရ',
  ],
  ['media', 'video|music|song|k-pop|kpop|ဗီဒီယို|သီချင်း|တေးဂီတ'],
  ['roaming', 'roam|abroad|overseas|international call|နိုင်ငံခြား|ရုန်းမင်း'],
  [
    'otherOperator',
    'mpt|atom|ooredoo|mytel|mec|telenor|other operator|another operator|other network|another network|အခြားအော်ပရေတာ',
  ],
  ['transfer', SEND, 'wallet|money|cash|ပိုက်ဆံ'],
  [
    'gift',
    'send data|transfer|share|gift|လွှဲ|မျှဝေ|မျှသုံး',
    `${DATA}|${PACK}|balance|credit|airtime|ဘေလ်|ဖုန်းဘေ`,
  ],
  ['gift', 'buy|ဝယ်', `${RELATIVE}|friend|ဝယ်ပေး`, `${DATA}|${PACK}`],
  ['transfer', `${SEND}|receive|ငွေလက်ခံ`, `${BALANCE}|cash`],
  ['cash', 'cash out|cash in|withdraw|deposit|ငွေထုတ်|ငွေသွင်း'],
  ['cash', WALLET, 'add|put|ထည့်'],
  ['wallet', WALLET],
  ['protection', 'protect|protection|ကာကွယ်'],
  ['usage', 'history|မှတ်တမ်း'],
  ['topup', TOPUP],
  ['topup', 'add|ဖြည့်', BALANCE],
  ['expiry', 'expire|expiry|valid|validity|သက်တမ်း'],
  ['rates', 'rate|tariff|per minute|per mb|per sms|နှုန်းထား|တစ်မိနစ်'],
  ['spending', 'deduct|deduction|charge|spend|spent|ဖြတ်|နှုတ်|နုတ်'],
  [
    'spending',
    BALANCE,
    'go|gone|went|missing|disappear|lost|drop|dropped|less|eat|ပျောက်|ဘယ်ရောက်|လျော့|ကုန်သွား|စားတ',
  ],
  ['usage', DATA, 'so fast|too fast|quickly|gone|disappear|ကုန်တာ|အကုန်မြန်|စားတ'],
  ['invite', 'invite|refer|referral|ဖိတ်'],
  ['games', 'game|gem|spin|wheel|coin|prize|play|ဂိမ်း|ကံစမ်း|ကျောက်မျက်|ရတနာ|ဒင်္ဂါး'],
  ['offers', 'offer|promo|promotion|discount|deal|ပရိုမိုး|ကမ်းလှမ်း|လျှော့|အထူး'],
  ['builder', 'build|custom|customize|စိတ်ကြိုက်', `${PACK}|${DATA}`],
  ['advice', 'recommend|suggest|advice|best|cheap|cheapest|အကြံ|အကောင်းဆုံး|အသက်သာ|သင့်တော်'],
  ['advice', 'buy|purchase|need|want|which|ဝယ်|လိုချင်', `${PACK}|${DATA}|minute|မိနစ်`],
  ['usage', 'usage|used|did i use|သုံးစွဲ|သုံးထား|သုံးပြီး'],
  ['offers', 'get free|any free|for free|အခမဲ့ရ'],
  ['data', DATA],
  ['data', PACK, ASKS_AMOUNT],
  ['support', 'human|agent|staff|complain|complaint|support|call center|call centre|ဝန်ထမ်း|တိုင်ကြား'],
  ['voice', CALLS],
  ['sms', SMS],
  ['advice', `${PACK}|price|စျေး|ဈေး`],
  ['vip', 'vip|tier|reward|silver|gold|platinum|partner|ဆုလာဘ်|အဆင့်|ဗွီအိုင်ပီ'],
  ['family', `${RELATIVE}|link|ချိတ်`],
  ['sim', `${SIM}|delivery|order|reserve|new number|lucky number|နံပါတ်လှ|နံပါတ်အသစ်`],
  ['stores', 'store|shop|branch|office|near|nearest|ဆိုင်|ရုံး'],
  ['profile', 'profile|language|email|name|burmese|english|ပရိုဖိုင်|ဘာသာစကား|အီးမေးလ်|အမည်'],
  ['offers', 'free|အခမဲ့'],
  ['balance', `${BALANCE}|left|ကျန်`],
  ['number', 'my number|my phone number|ကိုယ့်နံပါတ်|ဖုန်းနံပါတ်'],
  ['thanks', 'thank|thx|bye|goodbye|ကျေးဇူး'],
  ['help', 'hi|hello|hey|help|mingalaba|mingalabar|မင်္ဂလာ|အကူအညီ|ကူညီ'],
  ['help', 'who are you|what can you|လုပ်ပေးနိုင်'],
];
