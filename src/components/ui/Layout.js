import { View } from 'react-native';
import { spacing } from '../../theme';

/** `gap` is a spacing key. `isFlexible` takes the free space of the parent. */
export function Column({ gap, align, justify, isFlexible, style, ...props }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && { flex: 1, minWidth: 0 }, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', canWrap, style, ...props }) {
  const layout = { flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[layout, style]} {...props} />;
}
