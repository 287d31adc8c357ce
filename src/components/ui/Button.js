import { ActivityIndicator, StyleSheet } from 'react-native';
import { brand, getTint, radius, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getVariantColors(variant, colors) {
  return {
    primary: { fill: brand.orange, content: brand.ink },
    outline: { border: colors.outline, content: colors.text },
    danger: { fill: getTint('danger'), content: colors.danger },
    ink: { fill: brand.ink, content: brand.white },
    link: { content: colors.primary },
  }[variant];
}

/** `isCompact` makes a pill for a row or a card. `spokenLabel` adds context for screen readers. */
export function Button({
  label,
  spokenLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fill, border = 'transparent', content } = getVariantColors(variant, colors);
  return (
    <Touchable
      label={spokenLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isCompact && variant === 'link' && styles.inlineLink,
        isLoading && styles.loading,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={content} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 16 : 18} color={content} />}
      <Text variant={isCompact ? 'strong' : 'rowTitle'} color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  compact: { gap: 6, minHeight: 44, paddingHorizontal: 14, borderRadius: radius.pill },
  inlineLink: { paddingHorizontal: 0 },
  loading: { opacity: 0.8 },
});
