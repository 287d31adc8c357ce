const REWARD_ROWS = [
  // id, category, tierRequired, discountPercent, partnerName, partnerNameMy, description, descriptionMy
  [
    'tea-shop',
    'food',
    'silver',
    10,
    'Corner Tea Shop',
    'လမ်းထောင့် လက်ဖက်ရည်ဆိုင်',
    'Tea and breakfast before 11:00',
    'မနက် 11 နာရီမတိုင်မီ လက်ဖက်ရည်နှင့် နံနက်စာ',
  ],
  [
    'pharmacy',
    'health',
    'silver',
    5,
    'Neighbourhood Pharmacy',
    'ရပ်ကွက် ဆေးဆိုင်',
    'Vitamins and first aid',
    'အားဆေးနှင့် ရှေးဦးပြုစု ပစ္စည်းများ',
  ],
  [
    'bookshop',
    'shopping',
    'silver',
    15,
    'Downtown Bookshop',
    'မြို့လယ် စာအုပ်ဆိုင်',
    'Books and school supplies',
    'စာအုပ်နှင့် ကျောင်းသုံးပစ္စည်းများ',
  ],
  [
    'cinema',
    'entertainment',
    'gold',
    25,
    'Riverside Cinema',
    'ကမ်းနား ရုပ်ရှင်ရုံ',
    'Two tickets, Monday to Thursday',
    'တနင်္လာမှ ကြာသပတေးအထိ လက်မှတ် နှစ်စောင်',
  ],
  [
    'noodles',
    'food',
    'gold',
    20,
    'Night Market Noodles',
    'ညစျေး ခေါက်ဆွဲဆိုင်',
    'Dinner for up to four people',
    'လေးယောက်အထိ ညစာ',
  ],
  [
    'coach',
    'travel',
    'gold',
    15,
    'Highway Coach Line',
    'အဝေးပြေး ကားလိုင်း',
    'One return ticket on any route',
    'မည်သည့်ခရီးစဉ်မဆို အသွားအပြန် တစ်စောင်',
  ],
  [
    'guesthouse',
    'travel',
    'platinum',
    35,
    'Lakeside Guesthouse',
    'ကန်စပ် တည်းခိုခန်း',
    'Up to two nights with breakfast',
    'နံနက်စာအပါ နှစ်ညအထိ',
  ],
  [
    'phone-shop',
    'shopping',
    'platinum',
    30,
    'Phone Repair Counter',
    'ဖုန်းပြင်ဆိုင်',
    'Screens, batteries and cases',
    'မှန်၊ ဘက်ထရီနှင့် ကာဗာများ',
  ],
];

export const PARTNER_REWARDS = REWARD_ROWS.map(
  ([id, category, tierRequired, discountPercent, ...texts]) => {
    const [partnerName, partnerNameMy, description, descriptionMy] = texts;
    const names = { partnerName, partnerNameMy, description, descriptionMy };
    return { id, category, tierRequired, discountPercent, ...names };
  },
);
