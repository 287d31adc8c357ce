import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { MIN_TARGET_SIZE } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESS_SPRING = { duration: 180, dampingRatio: 0.8 };
const DISABLED_OPACITY = 0.45;

/** The base of every control: a 44-point target with a role, a label and press feedback. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  onPress,
  ...props
}) {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const baseStyle = {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    opacity: isDisabled ? DISABLED_OPACITY : 1,
  };
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress && (() => onPress())}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[baseStyle, style, pressStyle]}
      {...props}
    />
  );
}
