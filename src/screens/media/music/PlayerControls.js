import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Text } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { getTint } from '../../../theme';
import { cycleRepeatMode, playNextTrack, playPreviousTrack, toggleShuffle } from './musicPlayer';
import { useMusicStore } from './musicStore';
import { PlayButton } from './PlayButton';

const PLAY_BUTTON_SIZE = 72;
const SKIP_ICON_SIZE = 28;
const REPEAT_ONE_MARK = '1';

function ModeButton({ isOn, ...props }) {
  return (
    <IconButton tone={isOn ? 'primary' : 'secondary'} style={isOn && styles.modeOn} {...props} />
  );
}

export function PlayerControls() {
  const { t } = useFormat();
  const isShuffled = useMusicStore(({ queue }) => Boolean(queue?.unshuffledIds));
  const repeatMode = useMusicStore((state) => state.repeatMode);
  return (
    <Row justify="space-between">
      <ModeButton
        icon="shuffle"
        label={t(isShuffled ? 'media.shuffleOn' : 'media.shuffleOff')}
        isOn={isShuffled}
        onPress={toggleShuffle}
      />
      <IconButton
        icon="skip-back"
        size={SKIP_ICON_SIZE}
        label={t('media.previous')}
        onPress={playPreviousTrack}
      />
      <PlayButton size={PLAY_BUTTON_SIZE} />
      <IconButton
        icon="skip-forward"
        size={SKIP_ICON_SIZE}
        label={t('media.next')}
        onPress={playNextTrack}
      />
      <View>
        <ModeButton
          icon="repeat"
          label={t(`media.repeatModes.${repeatMode}`)}
          isOn={repeatMode !== 'off'}
          onPress={cycleRepeatMode}
        />
        {repeatMode === 'one' && (
          <Text variant="caption" tone="primary" aria-hidden style={styles.repeatOneMark}>
            {REPEAT_ONE_MARK}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  modeOn: { backgroundColor: getTint('primary') },
  repeatOneMark: { position: 'absolute', top: 1, right: 5, pointerEvents: 'none' },
});
