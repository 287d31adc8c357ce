import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { brand, radius, useTheme } from '../../theme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? brand.orange : colors.outline }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** A ListRow that is one switch, so that its whole width is the target. */
export function SwitchRow({ value, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: brand.white },
});
