import { packErrors } from './packs.errors.js';
import * as repository from './packs.repository.js';

/** Lists the packs of `operator` that are on sale, cheapest first. */
export function listPacks(context, operator) {
  return repository.selectActivePacks(context.db, operator);
}

export async function getPack(context, packId, operator) {
  const pack = await repository.selectActivePack(context.db, packId);
  if (pack?.operator !== operator) throw packErrors.PACK_NOT_FOUND();
  return pack;
}

export function savePacks(context, rows) {
  return repository.upsertPacks(context.db, rows);
}
