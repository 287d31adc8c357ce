import { getPackType } from '../../src/modules/packs/catalog.service.js';

const PACK_ROWS = [
  // id, name, nameMy, dataMB, voiceMin, sms, validityDays, priceMMK
  ['daily-500', 'Daily Mini', 'နေ့စဉ် မီနီ', 500, 0, 0, 1, 300],
  ['daily-1', 'Daily 1', 'နေ့စဉ် 1', 1000, 0, 0, 1, 500],
  ['weekly-3', 'Weekly 3', 'အပတ်စဉ် 3', 3000, 0, 0, 7, 1500],
  ['weekly-7', 'Weekly 7', 'အပတ်စဉ် 7', 7000, 0, 0, 7, 3300],
  ['monthly-5', 'Monthly 5', 'လစဉ် 5', 5000, 0, 0, 30, 5500],
  ['monthly-10', 'Monthly 10', 'လစဉ် 10', 10_000, 0, 0, 30, 9900],
  ['monthly-25', 'Monthly 25', 'လစဉ် 25', 25_000, 0, 0, 30, 22_000],
  ['talk-30', 'Talk 30', 'ဖုန်းပြော 30', 0, 30, 0, 3, 500],
  ['talk-120', 'Talk 120', 'ဖုန်းပြော 120', 0, 120, 0, 15, 2000],
  ['talk-400', 'Talk 400', 'ဖုန်းပြော 400', 0, 400, 0, 30, 6500],
  ['combo-week', 'Everyday Week', 'နေ့စဉ်သုံး တစ်ပတ်စာ', 2000, 60, 30, 7, 2100],
  ['combo-month', 'Everyday Month', 'နေ့စဉ်သုံး တစ်လစာ', 8000, 150, 100, 30, 11_500],
  ['combo-max', 'Everything Max', 'အစုံသုံး အကြီးစား', 30_000, 500, 300, 30, 32_000],
];

/** Invented samples, not these operators' real tariffs. */
const OFF_NET_PACK_ROWS = {
  MPT: [
    ['mpt-data-1', 'Data 1 GB', 'ဒေတာ 1 GB', 1000, 0, 0, 3, 1000],
    ['mpt-data-5', 'Data 5 GB', 'ဒေတာ 5 GB', 5000, 0, 0, 30, 6000],
    ['mpt-voice-60', 'Voice 60', 'ဖုန်းပြော 60', 0, 60, 0, 7, 1200],
    ['mpt-combo', 'Monthly Combo', 'လစဉ် အစုံသုံး', 4000, 100, 50, 30, 7000],
  ],
  ATOM: [
    ['atom-data-2', 'Data 2 GB', 'ဒေတာ 2 GB', 2000, 0, 0, 7, 1800],
    ['atom-data-8', 'Data 8 GB', 'ဒေတာ 8 GB', 8000, 0, 0, 30, 9000],
    ['atom-voice-100', 'Voice 100', 'ဖုန်းပြော 100', 0, 100, 0, 15, 1900],
    ['atom-combo', 'Weekly Combo', 'အပတ်စဉ် အစုံသုံး', 1500, 40, 20, 7, 2200],
  ],
  Ooredoo: [
    ['ooredoo-data-1', 'Data 1.5 GB', 'ဒေတာ 1.5 GB', 1500, 0, 0, 7, 1400],
    ['ooredoo-data-6', 'Data 6 GB', 'ဒေတာ 6 GB', 6000, 0, 0, 30, 6800],
    ['ooredoo-voice-80', 'Voice 80', 'ဖုန်းပြော 80', 0, 80, 0, 15, 1600],
  ],
  Mytel: [
    ['mytel-data-3', 'Data 3 GB', 'ဒေတာ 3 GB', 3000, 0, 0, 15, 3000],
    ['mytel-data-10', 'Data 10 GB', 'ဒေတာ 10 GB', 10_000, 0, 0, 30, 10_500],
    ['mytel-combo', 'Monthly Combo', 'လစဉ် အစုံသုံး', 3000, 120, 0, 30, 5500],
  ],
  MEC: [['mec-voice-50', 'Voice 50', 'ဖုန်းပြော 50', 0, 50, 0, 15, 1000]],
};

function buildPack(operator, row) {
  const [id, name, nameMy, dataMB, voiceMin, sms, validityDays, priceMMK] = row;
  const type = getPackType({ dataMB, voiceMin });
  return { id, operator, name, nameMy, type, dataMB, voiceMin, sms, validityDays, priceMMK };
}

export const SEINPAN_PACKS = Object.fromEntries(
  PACK_ROWS.map((row) => [row[0], buildPack('Seinpan', row)]),
);

export const OFF_NET_PACKS = Object.fromEntries(
  Object.entries(OFF_NET_PACK_ROWS).flatMap(([operator, rows]) =>
    rows.map((row) => [row[0], buildPack(operator, row)]),
  ),
);
