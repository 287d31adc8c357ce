import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { brand } from '../theme';

const PETAL_PATH = 'M50 42C36 32 36 14 50 2C64 14 64 32 50 42Z';
const PETAL_ANGLES = [0, 72, 144, 216, 288];

/** The flame tree's flower, for the logo and as a watermark. */
export function Flower({ size, color, opacity = 1, style }) {
  return (
    <View aria-hidden style={[{ opacity, pointerEvents: 'none' }, style]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {PETAL_ANGLES.map((angle) => (
          <Path key={angle} d={PETAL_PATH} fill={color} transform={`rotate(${angle} 50 50)`} />
        ))}
        <Circle cx={50} cy={50} r={5} fill={color} />
      </Svg>
    </View>
  );
}

export function Logo({ size = 40 }) {
  const style = {
    width: size,
    height: size,
    borderRadius: size * 0.29,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: brand.orange,
  };
  return (
    <View style={style}>
      <Flower size={size * 0.66} color={brand.ink} />
    </View>
  );
}
