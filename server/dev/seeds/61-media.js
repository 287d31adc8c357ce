import { saveMediaItems } from '../../src/modules/media/media.service.js';
import { MEDIA_SAMPLES } from '../data/media.js';

export default [{ daysAgo: 90, run: (context) => saveMediaItems(context, MEDIA_SAMPLES) }];
