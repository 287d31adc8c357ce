import { pageOf } from '../../shared/http/paging.js';
import { mediaItemDto, mediaQuery } from './media.dto.js';
import { listMedia } from './media.service.js';

export const mediaRoutes = [
  {
    method: 'get',
    path: '/media',
    summary: 'List or search videos or tracks, newest first',
    access: 'subscriber',
    query: mediaQuery,
    response: pageOf(mediaItemDto),
    handle: (context, { query }) => listMedia(context, query),
  },
];
