import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { IconBadge, Text, Touchable } from '../../src/components/ui';
import { MIN_TARGET_SIZE, spacing, useTheme } from '../../src/theme';

const toPercent = (offset, span) => `${50 + (offset / span) * 100}%`;

/** Stands in for react-native-maps: the markers of `region` on a grid, without tiles or panning. */
export function StoreMap({ markers, region, onSelect }) {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.card }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id="grid" width={36} height={36} patternUnits="userSpaceOnUse">
            <Path d="M36 0H0V36" fill="none" stroke={colors.border} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#grid)" />
      </Svg>
      {markers.map(({ id, label, coordinate }) => {
        const left = toPercent(coordinate.longitude - region.longitude, region.longitudeDelta);
        const top = toPercent(region.latitude - coordinate.latitude, region.latitudeDelta);
        return (
          <Touchable
            key={id}
            label={label}
            onPress={() => onSelect(id)}
            style={[styles.marker, { left, top }]}
          >
            <IconBadge icon="map-pin" size={32} isSolid />
          </Touchable>
        );
      })}
      <Text variant="secondary" style={styles.caption}>
        The browser preview has no map tiles.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    margin: -MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
});
