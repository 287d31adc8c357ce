export const mediaRoutes = {
  Music: () => require('./music/MusicScreen').MusicScreen,
  NowPlaying: () => require('./music/NowPlayingScreen').NowPlayingScreen,
  Videos: () => require('./videos/VideosScreen').VideosScreen,
};
