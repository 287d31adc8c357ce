import { MEDIA_MOUNT_PATH, createMediaFileRouter } from './media-files.js';
import { mediaImportRow } from './media.dto.js';
import { mediaRoutes } from './media.routes.js';
import { saveMediaItems } from './media.service.js';

export default {
  routes: mediaRoutes,
  mounts: [[MEDIA_MOUNT_PATH, createMediaFileRouter]],
  imports: { media: { rowSchema: mediaImportRow, keyField: 'id', saveRows: saveMediaItems } },
};
