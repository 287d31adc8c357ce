import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { Column, Row, Text } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { MIN_TARGET_SIZE, brand, spacing, useTheme } from '../../../theme';
import { seekTo } from './musicPlayer';
import { useMusicStore } from './musicStore';

export function SeekBar({ durationSec }) {
  const { t, formatDuration } = useFormat();
  const { colors } = useTheme();
  const playedSec = useMusicStore(({ positionSec }) =>
    Math.min(durationSec, Math.floor(positionSec)),
  );
  // While the thumb is held, playback must not move it.
  const [drag, setDrag] = useState(null);
  const shownSec = drag?.currentSec ?? playedSec;

  function handleValueChange(positionSec) {
    // A screen reader changes the value without a drag.
    if (drag) setDrag({ ...drag, currentSec: positionSec });
    else seekTo(positionSec);
  }

  function finishDrag(positionSec) {
    seekTo(positionSec);
    setDrag(null);
  }

  return (
    <Column>
      <Slider
        aria-label={t('media.position')}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={shownSec}
        aria-valuetext={formatDuration(shownSec)}
        value={drag?.startSec ?? playedSec}
        maximumValue={durationSec}
        step={1}
        tapToSeek
        minimumTrackTintColor={brand.orange}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.text}
        onSlidingStart={() => setDrag({ startSec: playedSec, currentSec: playedSec })}
        onValueChange={handleValueChange}
        onSlidingComplete={finishDrag}
        style={{ height: MIN_TARGET_SIZE }}
      />
      <Row justify="space-between" style={{ marginTop: -spacing.sm }}>
        <Text variant="secondary">{formatDuration(shownSec)}</Text>
        <Text variant="secondary">{formatDuration(durationSec)}</Text>
      </Row>
    </Column>
  );
}
