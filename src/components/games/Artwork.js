import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

/**
 * A decorative drawing. Each layer is `[pathData, fill, opacity?]` or an object of Path props.
 * Without `size` it covers its parent and keeps its bottom edge in view.
 */
export function Artwork({ layers, size, viewBox = '0 0 100 100' }) {
  return (
    <View aria-hidden style={[styles.untouchable, !size && StyleSheet.absoluteFill]}>
      <Svg
        width={size ?? '100%'}
        height={size ?? '100%'}
        viewBox={viewBox}
        preserveAspectRatio="xMidYMax slice"
      >
        {layers.map((layer, index) =>
          Array.isArray(layer) ? (
            <Path key={index} d={layer[0]} fill={layer[1]} opacity={layer[2]} />
          ) : (
            <Path key={index} {...layer} />
          ),
        )}
      </Svg>
    </View>
  );
}

/** A radial light over its parent. `x`, `y` and `radius` are fractions of the parent's size. */
export function Glow({ color, x = 0.5, y = 0.5, radius = 0.5, opacity = 1 }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.untouchable, StyleSheet.absoluteFill]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx={x} cy={y} fx={x} fy={y} r={radius}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
