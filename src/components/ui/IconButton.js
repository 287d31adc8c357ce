import { StyleSheet, View } from 'react-native';
import { brand, radius, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 9;

export function IconButton({
  icon,
  size,
  tone,
  color,
  isFramed = false,
  badgeCount = 0,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const frame = { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 };
  return (
    <Touchable style={[styles.button, isFramed && frame, style]} {...props}>
      <Icon name={icon} size={size} tone={tone} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" color={brand.ink}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 19,
    paddingHorizontal: 4,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: brand.orange,
  },
});
