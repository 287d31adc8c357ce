import { FlashList } from '@shopify/flash-list';
import { Column, EmptyState, IconButton, Sheet, Text } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { editQueue, playQueuedTrack } from './musicPlayer';
import { getCurrentTrack, getUpcomingTracks, moveTrackUp, removeTrack } from './musicQueue';
import { TrackRow } from './TrackRow';

function UpcomingTrackRow({ track, isFirst }) {
  const { t, localize } = useFormat();
  const title = localize(track, 'title');
  return (
    <TrackRow track={track} onPress={() => playQueuedTrack(track)}>
      <IconButton
        icon="arrow-up"
        tone="secondary"
        label={t('media.moveUp', { title })}
        isDisabled={isFirst}
        onPress={() => editQueue(moveTrackUp, track)}
      />
      <IconButton
        icon="minus-circle"
        tone="secondary"
        label={t('media.removeFromQueue', { title })}
        onPress={() => editQueue(removeTrack, track)}
      />
    </TrackRow>
  );
}

export function QueueSheet({ queue, onBrowse, onClose }) {
  const { t } = useFormat();
  return (
    <Sheet title={t('media.queue')} isScrollable={false} onClose={onClose}>
      <Column>
        <Text variant="label">{t('media.nowPlaying')}</Text>
        <TrackRow track={getCurrentTrack(queue)} isCurrent onPress={onClose} />
      </Column>
      <Column isFlexible>
        <Text variant="label" style={{ flexShrink: 0 }}>
          {t('media.upNext')}
        </Text>
        <FlashList
          data={getUpcomingTracks(queue)}
          keyExtractor={(track) => track.id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item, index }) => <UpcomingTrackRow track={item} isFirst={index === 0} />}
          ListEmptyComponent={
            <EmptyState
              icon="list"
              title={t('media.queueEmptyTitle')}
              message={t('media.queueEmptyMessage')}
              action={{ label: t('media.browseMusic'), onPress: onBrowse }}
            />
          }
        />
      </Column>
    </Sheet>
  );
}
