import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, brand, getTextStyle, radius, useTheme } from '../../theme';

/** Switches between two to four `{value, label}` views. Use ChipGroup for more or longer labels. */
export function SegmentedTabs({ options, value, onChange }) {
  const { colors, scheme } = useTheme();
  const labels = options.map((option) => option.label);
  const fontStyle = { ...getTextStyle('strong', labels.join('')), fontWeight: 'normal' };
  return (
    <View style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <SegmentedControl
        values={labels}
        // On Android, the library reads a segment's test id as its spoken label.
        testIDS={labels}
        accessibilityHintSeperator="/"
        selectedIndex={options.findIndex((option) => option.value === value)}
        onChange={({ nativeEvent }) => onChange(options[nativeEvent.selectedSegmentIndex].value)}
        appearance={scheme}
        backgroundColor={colors.card}
        tintColor={brand.orange}
        fontStyle={{ ...fontStyle, color: colors.secondary }}
        activeFontStyle={{ ...fontStyle, color: brand.ink }}
        style={styles.control}
        tabStyle={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 2, borderWidth: 1, borderRadius: radius.control },
  control: { height: MIN_TARGET_SIZE },
});
