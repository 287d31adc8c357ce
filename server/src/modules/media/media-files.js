import { stat } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import helmet from 'helmet';

export const MEDIA_MOUNT_PATH = '/media-files';

export const FILE_EXTENSIONS = {
  video: ['.mp4'],
  track: ['.m4a', '.mp3'],
  artwork: ['.jpg', '.jpeg', '.png', '.webp'],
};

const SERVED_EXTENSIONS = Object.values(FILE_EXTENSIONS).flat();
const CACHE_MAX_AGE = '7 days';
const CONDITIONAL_REQUEST_STATUSES = [412, 416];

export const hasExtension = (filePath, extensions) =>
  extensions.includes(path.posix.extname(filePath).toLowerCase());

/** Returns a URL that is relative to the API's address. */
export function buildMediaUrl(filePath) {
  return `${MEDIA_MOUNT_PATH}/${filePath.split('/').map(encodeURIComponent).join('/')}`;
}

export async function isMediaFilePresent(context, filePath) {
  const stats = await stat(path.join(context.config.MEDIA_DIRECTORY, filePath)).catch(() => null);
  return stats?.isFile() ?? false;
}

function skipOtherFileTypes(request, response, next) {
  if (hasExtension(request.path, SERVED_EXTENSIONS)) next();
  else next('router');
}

/** A player needs the status and Content-Range of a refused range, not the API's JSON error. */
function sendConditionalRequestError(error, request, response, next) {
  if (!CONDITIONAL_REQUEST_STATUSES.includes(error.status)) return next(error);
  response.status(error.status).set('Cache-Control', 'no-store').end();
}

/** Serves the media files of MEDIA_DIRECTORY, with range requests and without a session. */
export function createMediaFileRouter(context) {
  return express
    .Router()
    .use(
      skipOtherFileTypes,
      helmet.crossOriginResourcePolicy({ policy: 'cross-origin' }),
      express.static(context.config.MEDIA_DIRECTORY, { maxAge: CACHE_MAX_AGE, redirect: false }),
      sendConditionalRequestError,
    );
}
