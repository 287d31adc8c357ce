/** The categories of each media kind, in the order of the app's tabs. */
export const MEDIA_CATEGORIES = {
  video: ['music', 'kpop', 'diy', 'travel'],
  track: ['local', 'international'],
};
