import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Text } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { brand, radius, spacing, withOpacity } from '../../../theme';
import { CoverImage } from '../CoverImage';
import { TIME_UPDATE_INTERVAL_MS, VideoPlayback } from './VideoPlayback';

const CAPTION_SHADES = [
  withOpacity(brand.ink, 0),
  withOpacity(brand.ink, 0.7),
  withOpacity(brand.ink, 0.85),
];
const PROGRESS_TIMING = { duration: TIME_UPDATE_INTERVAL_MS, easing: Easing.linear };

/** One screen of the feed. Without `isLoaded`, it shows only the poster and has no player. */
export function VideoPage({ video, height, isLoaded, isActive, isMuted }) {
  const { t, localize } = useFormat();
  const insets = useSafeAreaInsets();
  const [retryCount, setRetryCount] = useState(0);
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  function showProgress(fraction) {
    const hasLooped = fraction < progress.get();
    progress.set(hasLooped ? fraction : withTiming(fraction, PROGRESS_TIMING));
  }

  return (
    <View style={{ height }}>
      <CoverImage item={video} style={StyleSheet.absoluteFill} />
      {isLoaded && (
        <VideoPlayback
          key={retryCount}
          video={video}
          isActive={isActive}
          isMuted={isMuted}
          onProgress={showProgress}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      )}
      <LinearGradient
        colors={CAPTION_SHADES}
        style={[styles.caption, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        <Column gap="xs">
          <Text variant="heading" role="heading" color={brand.white} numberOfLines={2}>
            {localize(video, 'title')}
          </Text>
          <Text numberOfLines={1}>
            {`${localize(video, 'creator')} · ${t(`media.categories.${video.category}`)}`}
          </Text>
        </Column>
        <View aria-hidden style={styles.progressTrack}>
          <Animated.View style={[styles.progressFill, progressStyle]} />
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.lg,
    paddingTop: 72,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'none',
  },
  progressTrack: {
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: withOpacity(brand.white, 0.3),
  },
  progressFill: { height: 3, transformOrigin: 'left', backgroundColor: brand.orange },
});
