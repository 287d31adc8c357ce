import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, IconButton, QueryList, Row, getQueryItems } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { spacing } from '../../../theme';
import { playTracks, playTracksShuffled } from './musicPlayer';
import { useCurrentTrack } from './musicStore';
import { NewReleases } from './NewReleases';
import { TrackOptionsSheet } from './TrackOptionsSheet';
import { TrackRow } from './TrackRow';

function PlayAllButtons({ tracks }) {
  const { t } = useFormat();
  return (
    <Row align="stretch">
      <Button
        isCompact
        icon="play"
        label={t('media.playAll')}
        onPress={() => playTracks(tracks)}
        style={styles.playButton}
      />
      <Button
        variant="outline"
        isCompact
        icon="shuffle"
        label={t('media.shuffleAll')}
        onPress={() => playTracksShuffled(tracks)}
        style={styles.playButton}
      />
    </Row>
  );
}

export function TrackList({ query, hasNewReleases, empty }) {
  const { t, localize } = useFormat();
  const { openScreen } = useOpenScreen();
  const tracks = getQueryItems(query);
  const currentId = useCurrentTrack()?.id;
  const [optionsTrack, setOptionsTrack] = useState(null);

  function selectTrack(track) {
    Keyboard.dismiss();
    if (track.id === currentId) openScreen('NowPlaying');
    else playTracks(tracks, track);
  }

  const renderTrack = ({ item: track }) => (
    <TrackRow track={track} isCurrent={track.id === currentId} onPress={() => selectTrack(track)}>
      <IconButton
        icon="more-vertical"
        tone="secondary"
        label={t('media.trackOptions', { title: localize(track, 'title') })}
        onPress={() => setOptionsTrack(track)}
        style={styles.optionsButton}
      />
    </TrackRow>
  );

  return (
    <>
      <QueryList
        query={query}
        header={
          tracks.length > 1 && (
            <>
              {hasNewReleases && <NewReleases tracks={tracks} onPlay={selectTrack} />}
              <PlayAllButtons tracks={tracks} />
            </>
          )
        }
        empty={empty}
        skeletonHeights={hasNewReleases ? [200, 44, 56, 56, 56] : [44, 56, 56, 56]}
        renderItem={renderTrack}
        keyboardDismissMode="on-drag"
      />
      {optionsTrack && (
        <TrackOptionsSheet track={optionsTrack} onClose={() => setOptionsTrack(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  playButton: { flex: 1 },
  optionsButton: { alignItems: 'flex-end', paddingRight: spacing.xs },
});
