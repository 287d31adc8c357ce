import { StyleSheet } from 'react-native';
import { brand, radius, spacing, useTheme } from '../../theme';
import { HorizontalScroller } from './HorizontalScroller';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, isSelected = false, ...props }) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: brand.orange, borderColor: brand.orange };
  return (
    <Touchable
      style={[styles.chip, isSelected ? selectedStyle : { borderColor: colors.outline }]}
      {...props}
    >
      <Text variant="strong" color={isSelected ? brand.ink : colors.secondary}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One choice among `{value, label}` options, in a scrolling line or, with `canWrap`, several. */
export function ChipGroup({ label, options, value, onChange, canWrap = false }) {
  const chips = (
    <Row role="radiogroup" aria-label={label} canWrap={canWrap}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return canWrap ? chips : <HorizontalScroller>{chips}</HorizontalScroller>;
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
