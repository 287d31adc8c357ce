import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../../theme';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Shortcuts, four to a line: `{icon, label, onPress}`. */
export function TileGrid({ tiles }) {
  const { colors } = useTheme();
  return (
    <View style={styles.grid}>
      {tiles.map(({ icon, label, ...props }) => (
        <Touchable key={label} label={label} style={styles.tile} {...props}>
          <View
            style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.border }]}
          >
            <IconBadge icon={icon} size={38} isSolid />
          </View>
          <Text variant="caption" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.xs,
  },
  tile: { width: '25%', gap: spacing.xs },
  frame: {
    alignItems: 'center',
    marginHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
