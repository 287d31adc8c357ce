import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

const POP_SPRING = { duration: 450, dampingRatio: 0.55 };
const FLOAT_DISTANCE = 6;
const FLOAT_MS = 1400;

/** Springs to full size when it mounts. */
export function PopIn({ style, children }) {
  const scale = useSharedValue(0.4);
  useEffect(() => scale.set(withSpring(1, POP_SPRING)), [scale]);
  const popStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, popStyle]}>{children}</Animated.View>;
}

/** Drifts up and down while `isActive`. */
export function Floating({ isActive = true, style, children }) {
  const offset = useSharedValue(0);
  useEffect(() => {
    const drift = withRepeat(withTiming(-FLOAT_DISTANCE, { duration: FLOAT_MS }), -1, true);
    offset.set(isActive ? drift : 0);
  }, [isActive, offset]);
  const floatStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, floatStyle]}>{children}</Animated.View>;
}
