import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DarkScene } from '../../../components/DarkScene';
import {
  ChipGroup,
  Column,
  EmptyState,
  IconButton,
  QueryPlaceholder,
  ScreenHeader,
  getQueryItems,
} from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { brand, spacing, withOpacity } from '../../../theme';
import { ALL_CATEGORIES, useMediaCatalog } from '../useMediaCatalog';
import { VideoFeed } from './VideoFeed';

const HEADER_SHADES = [
  withOpacity(brand.ink, 0.9),
  withOpacity(brand.ink, 0.82),
  withOpacity(brand.ink, 0),
];
const SKELETON_HEIGHT_RATIO = 0.66;
const HEADER_SHADE_STOPS = [0, 0.62, 1];

function FeedPlaceholder({ query, categoryTabs }) {
  const { t } = useFormat();
  const { height } = useWindowDimensions();
  const action =
    categoryTabs.value === ALL_CATEGORIES
      ? { label: t('media.refresh'), onPress: query.refetch }
      : { label: t('media.showAllVideos'), onPress: () => categoryTabs.onChange(ALL_CATEGORIES) };
  return (
    <Column isFlexible justify="center" style={styles.placeholder}>
      {query.data === undefined ? (
        <QueryPlaceholder
          query={query}
          skeletonHeights={[height * SKELETON_HEIGHT_RATIO, 24, 16]}
        />
      ) : (
        <EmptyState
          icon="video"
          title={t('media.noVideosTitle')}
          message={t('media.checkBackMessage')}
          action={action}
        />
      )}
    </Column>
  );
}

export function VideosScreen() {
  const { t } = useFormat();
  const insets = useSafeAreaInsets();
  const { query, categoryTabs } = useMediaCatalog('video');
  const [isMuted, setIsMuted] = useState(false);
  const videos = getQueryItems(query);

  const muteButton = (
    <IconButton
      icon={isMuted ? 'volume-x' : 'volume-2'}
      size={22}
      label={t(isMuted ? 'media.unmute' : 'media.mute')}
      onPress={() => setIsMuted(!isMuted)}
    />
  );

  return (
    <DarkScene>
      <View style={styles.screen}>
        {videos.length > 0 ? (
          <VideoFeed
            key={categoryTabs.value}
            videos={videos}
            isMuted={isMuted}
            onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
          />
        ) : (
          <FeedPlaceholder query={query} categoryTabs={categoryTabs} />
        )}
        <LinearGradient
          colors={HEADER_SHADES}
          locations={HEADER_SHADE_STOPS}
          style={[styles.header, { paddingTop: insets.top + spacing.md }]}
        >
          <ScreenHeader title={t('media.videos')} trailing={muteButton} />
          <ChipGroup label={t('media.categoryLabel')} {...categoryTabs} />
        </LinearGradient>
      </View>
    </DarkScene>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: brand.ink },
  header: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 56,
    pointerEvents: 'box-none',
  },
  placeholder: { paddingTop: 120, paddingHorizontal: spacing.gutter },
});
