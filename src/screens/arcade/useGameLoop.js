import { useCallback, useEffect } from 'react';
import { useFrameCallback } from 'react-native-reanimated';

/** A stalled frame advances a game by at most this much, so that a slow phone loses no life. */
const MAX_FRAME_MS = 50;

/** Replaces the shared value `state` with the worklet `advance(state, deltaMs)` on each UI frame. */
export function useGameLoop(state, advance, isRunning) {
  const handleFrame = useCallback(
    ({ timeSincePreviousFrame }) => {
      'worklet';
      state.set(advance(state.get(), Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS)));
    },
    [state, advance],
  );
  const loop = useFrameCallback(handleFrame, false);
  useEffect(() => loop.setActive(isRunning), [loop, isRunning]);
}
