import { sortByName } from '../../shared/i18n/sorting.js';
import { deliveryAreaErrors } from './delivery-areas.errors.js';
import * as repository from './delivery-areas.repository.js';

/** Lists the regions with their townships, both in the alphabetical order of `language`. */
export async function listRegions(context, language) {
  const regionByCode = new Map();
  for (const area of sortByName(await repository.selectActiveAreas(context.db), language)) {
    const { code, name, nameMy, regionCode, regionName, regionNameMy } = area;
    if (!regionByCode.has(regionCode)) {
      const region = { code: regionCode, name: regionName, nameMy: regionNameMy, townships: [] };
      regionByCode.set(regionCode, region);
    }
    regionByCode.get(regionCode).townships.push({ code, name, nameMy });
  }
  return sortByName([...regionByCode.values()], language);
}

/** Replaces an address's region and township codes with their names, or refuses the area. */
export async function resolveAddress(context, { region, township, street }) {
  const area = await repository.selectActiveArea(context.db, { code: township });
  if (area?.regionCode !== region) throw deliveryAreaErrors.DELIVERY_AREA_NOT_SERVED();
  return {
    region: area.regionName,
    regionMy: area.regionNameMy,
    township: area.name,
    townshipMy: area.nameMy,
    street,
  };
}

export function saveDeliveryAreas(context, importRows) {
  const rows = importRows.map(({ nameEn, regionNameEn, ...fields }) => ({
    ...fields,
    name: nameEn,
    regionName: regionNameEn,
  }));
  return repository.upsertAreas(context.db, rows);
}
