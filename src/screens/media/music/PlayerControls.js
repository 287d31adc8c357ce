import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Text, Touchable } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { getTint, useTheme } from '../../../theme';
import { TransportIcon } from '../TransportIcon';
import { cycleRepeatMode, playNextTrack, playPreviousTrack, toggleShuffle } from './musicPlayer';
import { useMusicStore } from './musicStore';
import { PlayButton } from './PlayButton';

const PLAY_BUTTON_SIZE = 72;
const SKIP_ICON_SIZE = 32;
const REPEAT_ONE_MARK = '1';

function ModeButton({ isOn, ...props }) {
  return (
    <IconButton tone={isOn ? 'primary' : 'secondary'} style={isOn && styles.modeOn} {...props} />
  );
}

function SkipButton({ direction, onPress }) {
  const { t } = useFormat();
  const { colors } = useTheme();
  return (
    <Touchable label={t(`media.${direction}`)} onPress={onPress} style={styles.skipButton}>
      <TransportIcon name={direction} size={SKIP_ICON_SIZE} color={colors.text} />
    </Touchable>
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
      <SkipButton direction="previous" onPress={playPreviousTrack} />
      <PlayButton size={PLAY_BUTTON_SIZE} />
      <SkipButton direction="next" onPress={playNextTrack} />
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
  skipButton: { alignItems: 'center', justifyContent: 'center' },
  modeOn: { backgroundColor: getTint('primary') },
  repeatOneMark: { position: 'absolute', top: 1, right: 5, pointerEvents: 'none' },
});
