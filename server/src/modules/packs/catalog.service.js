import { packErrors } from './packs.errors.js';
import * as repository from './packs.repository.js';

/** Lists the packs of `operator` that are on sale, cheapest first. */
export function listPacks(context, operator) {
  return repository.selectActivePacks(context.db, operator);
}

export function getPackType({ dataMB, voiceMin }) {
  if (dataMB > 0 && voiceMin > 0) return 'combo';
  return dataMB > 0 ? 'data' : 'voice';
}

/** Resolves to undefined unless the pack is on sale. */
export function findPack(context, packId) {
  return repository.selectActivePack(context.db, packId);
}

export async function getPack(context, packId, operator) {
  const pack = await findPack(context, packId);
  if (pack?.operator !== operator) throw packErrors.PACK_NOT_FOUND();
  return pack;
}

/** Creates or updates packs. The `type` of each is derived from its contents. */
export function savePacks(context, packs) {
  const rows = packs.map((pack) => ({ ...pack, type: getPackType(pack) }));
  return repository.upsertPacks(context.db, rows);
}
