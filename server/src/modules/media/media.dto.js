import { z } from 'zod';
import { MEDIA_CATEGORIES } from '../../contract/media-categories.js';
import { externalIdField } from '../../shared/http/external-id-field.js';
import { integerField, textField } from '../../shared/http/fields.js';
import { cursorField } from '../../shared/http/paging.js';
import { FILE_EXTENSIONS, hasExtension } from './media-files.js';

const MAX_TEXT_LENGTH = 100;
const MAX_PATH_LENGTH = 300;
const MAX_DURATION_SEC = 4 * 60 * 60;

const kindField = () => z.enum(Object.keys(MEDIA_CATEGORIES));
const categoryField = () => z.enum(Object.values(MEDIA_CATEGORIES).flat());

const isPlainSegment = (segment) => /^[^.\\:][^\\:]*$/.test(segment);

function relativePathField() {
  return textField({ maxLength: MAX_PATH_LENGTH }).refine(
    (filePath) => filePath.split('/').every(isPlainSegment),
    'must be a path inside MEDIA_DIRECTORY, such as videos/clip.mp4',
  );
}

function checkFieldsAgainstKind(row, zodContext) {
  const addIssue = (column, message) =>
    zodContext.addIssue({ code: 'custom', path: [column], message });

  const categories = MEDIA_CATEGORIES[row.kind];
  if (!categories.includes(row.category)) {
    addIssue('category', `must be one of ${categories.join(', ')} for a ${row.kind}`);
  }
  if (!hasExtension(row.filePath, FILE_EXTENSIONS[row.kind])) {
    addIssue('filePath', `must end in ${FILE_EXTENSIONS[row.kind].join(' or ')} for a ${row.kind}`);
  }
  if (!hasExtension(row.artworkPath, FILE_EXTENSIONS.artwork)) {
    addIssue('artworkPath', `must end in ${FILE_EXTENSIONS.artwork.join(' or ')}`);
  }
}

export const mediaImportRow = z
  .object({
    id: externalIdField(),
    kind: z.string().toLowerCase().pipe(kindField()),
    category: z
      .string()
      .transform((text) => text.toLowerCase().replace('-', ''))
      .pipe(categoryField()),
    title: textField({ maxLength: MAX_TEXT_LENGTH }),
    titleMy: textField({ maxLength: MAX_TEXT_LENGTH }),
    creator: textField({ maxLength: MAX_TEXT_LENGTH }),
    creatorMy: textField({ maxLength: MAX_TEXT_LENGTH }),
    filePath: relativePathField(),
    artworkPath: relativePathField(),
    durationSec: integerField({ min: 1, max: MAX_DURATION_SEC }),
    isActive: z.stringbool().default(true),
  })
  .superRefine(checkFieldsAgainstKind, { when: ({ issues }) => issues.length === 0 });

export const mediaQuery = z.strictObject({
  kind: kindField(),
  category: categoryField().optional(),
  search: textField({ maxLength: MAX_TEXT_LENGTH, allowsEmpty: true }).optional(),
  cursor: cursorField(),
});

const urlField = () => z.string().meta({ description: "Relative to the API's address" });

export const mediaItemDto = z
  .object({
    id: z.string(),
    kind: kindField(),
    category: categoryField(),
    title: z.string(),
    titleMy: z.string(),
    creator: z.string(),
    creatorMy: z.string(),
    url: urlField(),
    artworkUrl: urlField(),
    durationSec: z.int(),
  })
  .meta({ id: 'MediaItem' });
