import { sortByName } from '../../shared/i18n/sorting.js';
import * as repository from './stores.repository.js';

export async function listStores(context, language) {
  return sortByName(await repository.selectActiveStores(context.db), language);
}

export function saveStores(context, rows) {
  return repository.upsertStores(context.db, rows);
}
