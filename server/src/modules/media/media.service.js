import { normalizeSearchText } from '../../contract/search-text.js';
import { buildPage } from '../../shared/http/paging.js';
import { buildMediaUrl, isMediaFilePresent } from './media-files.js';
import { mediaErrors } from './media.errors.js';
import * as repository from './media.repository.js';

function presentMediaItem(row) {
  const { sequence, searchText, isActive, filePath, artworkPath, ...fields } = row;
  return { ...fields, url: buildMediaUrl(filePath), artworkUrl: buildMediaUrl(artworkPath) };
}

/** Lists the published items that contain each word of `search`, last imported first. */
export async function listMedia(context, { search = '', ...filter }) {
  const searchWords = normalizeSearchText(search).split(' ').filter(Boolean);
  const rows = await repository.selectMediaPage(context.db, { ...filter, searchWords });
  return buildPage(rows, presentMediaItem);
}

function addSearchText(row) {
  const texts = [row.title, row.titleMy, row.creator, row.creatorMy];
  return { ...row, searchText: normalizeSearchText(texts.join(' ')) };
}

/** A withdrawn item is not checked, so that its files can be deleted. */
async function assertFilesPresent(context, row, rowIndex) {
  if (row.isActive === false) return;
  for (const column of ['filePath', 'artworkPath']) {
    if (!(await isMediaFilePresent(context, row[column]))) {
      throw mediaErrors.MEDIA_FILE_MISSING({ rowIndex, column, filePath: row[column] });
    }
  }
}

export async function saveMediaItems(context, rows) {
  for (const [rowIndex, row] of rows.entries()) await assertFilesPresent(context, row, rowIndex);
  await repository.upsertMediaItems(context.db, rows.map(addSearchText));
}
