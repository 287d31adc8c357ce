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

export function buildPack(operator, row) {
  const [id, name, nameMy, dataMB, voiceMin, sms, validityDays, priceMMK] = row;
  const singleType = dataMB > 0 ? 'data' : 'voice';
  const type = dataMB > 0 && voiceMin > 0 ? 'combo' : singleType;
  return { id, operator, name, nameMy, type, dataMB, voiceMin, sms, validityDays, priceMMK };
}

export const SEINPAN_PACKS = Object.fromEntries(
  PACK_ROWS.map((row) => [row[0], buildPack('Seinpan', row)]),
);
