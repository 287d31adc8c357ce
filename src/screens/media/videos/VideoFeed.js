import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { VideoPage } from './VideoPage';

const PRELOADED_VIDEO_COUNT = 1;
const RENDERED_PAGE_COUNT = 3;
const SCROLL_EVENT_INTERVAL_MS = 50;

/** A vertical pager. Only the visible video and the next one have a player. */
export function VideoFeed({ videos, isMuted, onEndReached }) {
  const { t } = useFormat();
  const isFocused = useIsFocused();
  const { height: windowHeight } = useWindowDimensions();
  const [pageHeight, setPageHeight] = useState(windowHeight);
  const [activeIndex, setActiveIndex] = useState(0);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    setActiveIndex(Math.max(0, Math.round(contentOffset.y / pageHeight)));
  }

  const renderPage = ({ item, index }) => (
    <VideoPage
      video={item}
      height={pageHeight}
      isLoaded={index >= activeIndex && index <= activeIndex + PRELOADED_VIDEO_COUNT}
      isActive={isFocused && index === activeIndex}
      isMuted={isMuted}
    />
  );

  return (
    <FlatList
      aria-label={t('media.videoFeed')}
      data={videos}
      renderItem={renderPage}
      getItemLayout={(_, index) => ({ length: pageHeight, offset: pageHeight * index, index })}
      pagingEnabled
      showsVerticalScrollIndicator={false}
      initialNumToRender={1 + PRELOADED_VIDEO_COUNT}
      windowSize={RENDERED_PAGE_COUNT}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={handleScroll}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setPageHeight(layout.height)}
      onEndReached={onEndReached}
    />
  );
}
