import { View } from 'react-native';
import { brand, getFillColor, getTint } from '../../theme';
import { Icon } from './Icon';

/** An icon on a tinted square, or on a filled one with `isSolid`. */
export function IconBadge({ icon, tone = 'primary', size = 42, isSolid = false }) {
  const style = {
    width: size,
    height: size,
    borderRadius: size * 0.29,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: isSolid ? getFillColor(tone) : getTint(tone),
  };
  return (
    <View style={style}>
      <Icon
        name={icon}
        size={Math.round(size * 0.47)}
        tone={tone}
        color={isSolid ? brand.ink : undefined}
      />
    </View>
  );
}
