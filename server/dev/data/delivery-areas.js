const REGIONS = [
  // code, name, Burmese name, main townships as `name:Burmese name`
  ['AYE', 'Ayeyarwady', 'ဧရာဝတီတိုင်းဒေသကြီး', 'Pathein:ပုသိမ်, Hinthada:ဟင်္သာတ, Maubin:မအူပင်'],
  ['BGO', 'Bago', 'ပဲခူးတိုင်းဒေသကြီး', 'Bago:ပဲခူး, Pyay:ပြည်, Taungoo:တောင်ငူ'],
  ['CHN', 'Chin', 'ချင်းပြည်နယ်', 'Hakha:ဟားခါး, Falam:ဖလမ်း, Tedim:တီးတိန်'],
  ['KCN', 'Kachin', 'ကချင်ပြည်နယ်', 'Myitkyina:မြစ်ကြီးနား, Bhamo:ဗန်းမော်, Mohnyin:မိုးညှင်း'],
  ['KYH', 'Kayah', 'ကယားပြည်နယ်', 'Loikaw:လွိုင်ကော်, Demoso:ဒီးမော့ဆို'],
  ['KYN', 'Kayin', 'ကရင်ပြည်နယ်', 'Hpa-An:ဘားအံ, Myawaddy:မြဝတီ, Kawkareik:ကော့ကရိတ်'],
  ['MGY', 'Magway', 'မကွေးတိုင်းဒေသကြီး', 'Magway:မကွေး, Pakokku:ပခုက္ကူ, Minbu:မင်းဘူး'],
  [
    'MDY',
    'Mandalay',
    'မန္တလေးတိုင်းဒေသကြီး',
    `Chanayethazan:ချမ်းအေးသာစံ, Mahaaungmyay:မဟာအောင်မြေ, Amarapura:အမရပူရ,
     Pyinoolwin:ပြင်ဦးလွင်, Meiktila:မိတ္ထီလာ`,
  ],
  ['MON', 'Mon', 'မွန်ပြည်နယ်', 'Mawlamyine:မော်လမြိုင်, Thaton:သထုံ, Mudon:မုဒုံ'],
  ['NPT', 'Nay Pyi Taw', 'နေပြည်တော်', 'Zabuthiri:ဇမ္ဗူသီရိ, Pyinmana:ပျဉ်းမနား, Lewe:လယ်ဝေး'],
  ['RKE', 'Rakhine', 'ရခိုင်ပြည်နယ်', 'Sittwe:စစ်တွေ, Thandwe:သံတွဲ, Kyaukpyu:ကျောက်ဖြူ'],
  ['SGG', 'Sagaing', 'စစ်ကိုင်းတိုင်းဒေသကြီး', 'Sagaing:စစ်ကိုင်း, Monywa:မုံရွာ, Shwebo:ရွှေဘို'],
  ['SHN', 'Shan', 'ရှမ်းပြည်နယ်', 'Taunggyi:တောင်ကြီး, Lashio:လားရှိုး, Kengtung:ကျိုင်းတုံ, Kalaw:ကလော'],
  ['TNI', 'Tanintharyi', 'တနင်္သာရီတိုင်းဒေသကြီး', 'Dawei:ထားဝယ်, Myeik:မြိတ်, Kawthoung:ကော့သောင်း'],
  [
    'YGN',
    'Yangon',
    'ရန်ကုန်တိုင်းဒေသကြီး',
    `Bahan:ဗဟန်း, Hlaing:လှိုင်, Insein:အင်းစိန်, Kamaryut:ကမာရွတ်, Kyauktada:ကျောက်တံတား,
     Mayangone:မရမ်းကုန်း, Sanchaung:စမ်းချောင်း, Tamwe:တာမွေ, Thingangyun:သင်္ဃန်းကျွန်း`,
  ],
];

/** Rows of the `delivery-areas` import. A township's code is like `YGN-BAHAN`. */
export const DELIVERY_AREAS = REGIONS.flatMap(
  ([regionCode, regionNameEn, regionNameMy, townships]) =>
    townships.split(/,\s+/).map((township) => {
      const [nameEn, nameMy] = township.split(':');
      const code = `${regionCode}-${nameEn.toUpperCase()}`;
      return { regionCode, regionNameEn, regionNameMy, code, nameEn, nameMy };
    }),
);
