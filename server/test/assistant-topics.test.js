import { TOPICS } from '../src/modules/assistant/assistant.service.js';
import { COMMON_QUESTIONS } from '../src/modules/assistant/chips.js';
import { findTopic } from '../src/modules/assistant/topic-matcher.js';
import { TOPIC_RULES } from '../src/modules/assistant/topic-rules.js';

test.each([
  ['how much data is left', 'data'],
  ['HOW MANY GB DO I HAVE??', 'data'],
  ['when will my internet run out', 'data'],
  ['where did my balance go', 'spending'],
  ['why was I charged', 'spending'],
  ['my credit disappeared', 'spending'],
  ['check balance', 'balance'],
  ['how many minutes do I have', 'voice'],
  ['when does my pack expire', 'expiry'],
  ['how much data did I use', 'usage'],
  ['I want to buy data', 'advice'],
  ['stop auto-renewal', 'renewals'],
  ['can I borrow some credit', 'loan'],
  ['wallet balance', 'wallet'],
  ['send money to my mother', 'transfer'],
  ['top up an MPT number', 'otherOperator'],
  ['how do I recharge', 'topup'],
  ['I lost my phone', 'security'],
  ['I forgot my wallet PIN', 'security'],
  ['talk to a human', 'support'],
  ['pay my home internet bill', 'broadband'],
  ['my internet is very slow', 'network'],
  ['no signal at home', 'network'],
  ['I topped up but the money didn’t arrive', 'paymentProblem'],
  ['top up failed', 'paymentProblem'],
  ['I sent money to the wrong number', 'paymentProblem'],
  ['I want a refund', 'paymentProblem'],
  ['what is my number', 'number'],
  ['how do I delete my account', 'account'],
  ['how much is a call per minute', 'rates'],
  ['roaming in Thailand', 'roaming'],
  ['why is my data finished so fast', 'usage'],
  ['my wallet is locked', 'walletLocked'],
  ["I didn't get the code", 'missingCode'],
  ['can I share data with my wife', 'gift'],
  ['how to buy a pack for my mother', 'gift'],
  ['I want a lucky number', 'sim'],
  ['my sim is broken', 'simProblem'],
  ['is music free', 'media'],
  ['I did not buy any pack, why is my money gone', 'spending'],
  ['transfer wallet balance to my friend', 'transfer'],
  ['top up another network', 'otherOperator'],
  ['free sms left?', 'sms'],
  ['how do I put money in my wallet', 'cash'],
  ['cancel my pack', 'renewals'],
  ['top up history', 'usage'],
  ['how much do I have left', 'balance'],
  ['what can you do', 'help'],
  ['ဒေတာ ဘယ်လောက်ကျန်သေးလဲ', 'data'],
  ['dataဘယ်လောက်ကျန်လဲ', 'data'],
  ['ဖုန်းဘေလ်တွေ ဘာလို့ ဖြတ်တာလဲ', 'spending'],
  ['ငွေတွေ ဘယ် ရောက် သွားလဲ', 'spending'],
  ['လက်ကျန်ငွေ စစ်ချင်လို့', 'balance'],
  ['ဖုန်းပြောမိနစ် ကျန်သေးလား', 'voice'],
  ['ဘယ်တော့ သက်တမ်းကုန်မလဲ', 'expiry'],
  ['ငွေချေးလို့ ရလား', 'loan'],
  ['ငွေလွှဲချင်တယ်', 'transfer'],
  ['ပိုက်ဆံအိတ်ထဲ ဘယ်လောက်ရှိလဲ', 'wallet'],
  ['အနီးဆုံးဆိုင် ဘယ်မှာလဲ', 'stores'],
  ['မင်္ဂလာပါ', 'help'],
  ['အင်တာနက် အရမ်းနှေးတယ်', 'network'],
  ['လိုင်းမမိဘူး', 'network'],
  ['ငွေဖြည့်တာ မဝင်ဘူး', 'paymentProblem'],
  ['ငွေမှားလွှဲမိလို့', 'paymentProblem'],
  ['ကိုယ့်ဖုန်းနံပါတ် ဘယ်လိုကြည့်ရမလဲ', 'number'],
  ['အကောင့်ဖျက်ချင်တယ်', 'account'],
  ['တစ်မိနစ် ဘယ်လောက်ကျလဲ', 'rates'],
  ['ဒေတာ ကုန်တာ အရမ်းမြန်တယ်', 'usage'],
  ['ဖုန်းဘေ ဘယ်လောက်ကျန်လဲ', 'balance'],
  ['ဒေတာ မည်မျှ ကျန်သနည်း', 'data'],
  ['ဘေဖြည့်ချင်တယ်', 'topup'],
  ['ဖုန်းဘေလ် အရမ်းစားတယ်', 'spending'],
  ['ကုဒ် မရောက်ဘူး', 'missingCode'],
  ['ဆင်းကဒ် ဝယ်ချင်တယ်', 'sim'],
  ['ဆင်းကဒ် ပျောက်သွားတယ်', 'simProblem'],
  ['ပိုက်ဆံအိတ် ပိတ်သွားတယ်', 'walletLocked'],
  ['ပိုက်ဆံပို့ချင်တယ်', 'transfer'],
  ['ဒေတာ လွှဲလို့ရလား', 'gift'],
  ['နိုင်ငံခြား ဖုန်းခေါ်ချင်တယ်', 'roaming'],
])('"%s" is about %s', (question, expectedTopic) => {
  expect(findTopic(question)).toBe(expectedTopic);
});

test.each(['ငွေဖြည\u1037\u103aချင်တယ်', 'ငွေဖြည\u103a\u1037ချင်တယ်'])(
  'either order of U+1037 and U+103A matches: %s',
  (question) => {
    expect(findTopic(question)).toBe('topup');
  },
);

test('the digit zero typed for the letter wa matches', () => {
  expect(findTopic('ဒေတာ \u1040ယ်ချင်တယ်')).toBe('advice');
});

test.each(['this is simple', 'what is the weather', '(.*', 'ဒီနေ့ မိုးရွာမလား'])(
  '"%s" has no topic',
  (question) => {
    expect(findTopic(question)).toBeUndefined();
  },
);

test.each(COMMON_QUESTIONS)('typing the label of the $topic chip asks the same', (chip) => {
  expect([findTopic(chip.label.en), findTopic(chip.label.my)]).toEqual([chip.topic, chip.topic]);
});

test('the rules and the answers have the same topics', () => {
  expect(new Set(TOPIC_RULES.map(([topic]) => topic))).toEqual(new Set(TOPICS));
});
