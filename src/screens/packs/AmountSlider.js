import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { Column, Icon, IconButton, Row, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { brand, MIN_TARGET_SIZE, radius, useTheme } from '../../theme';
import { findStopIndex } from './sliderStops';

/**
 * Sets one amount. The slider moves between `stops`; the buttons move by `step`, or without it to
 * the next stop.
 */
export function AmountSlider({ icon, label, stops, step, value, formatValue, onChange }) {
  const { t } = useFormat();
  const { colors } = useTheme();
  const stopIndex = findStopIndex(stops, value);
  const getNextValue = (direction) =>
    step ? value + direction * step : stops[stopIndex + direction];

  // The library treats a value of 0 as absent, so its positions start at 1.
  const position = stopIndex + 1;
  function handleSlide(nextPosition) {
    if (nextPosition !== position) onChange(stops[nextPosition - 1]);
  }

  const renderStepper = (direction, iconName, labelKey, limit) => (
    <IconButton
      isFramed
      icon={iconName}
      size={18}
      label={t(labelKey, { name: label })}
      isDisabled={value === limit}
      onPress={() => onChange(getNextValue(direction))}
      style={[styles.stepper, { backgroundColor: colors.background }]}
    />
  );

  return (
    <Column gap="xs">
      <Row>
        <Icon name={icon} size={18} tone="primary" />
        <Text variant="rowTitle" style={styles.fill}>
          {label}
        </Text>
        <Text variant="heading" aria-live="polite">
          {formatValue(value)}
        </Text>
      </Row>
      <Row>
        {renderStepper(-1, 'minus', 'packs.decrease', stops[0])}
        <Column isFlexible>
          <Slider
            tapToSeek
            aria-label={label}
            aria-valuenow={position}
            aria-valuetext={formatValue(value)}
            minimumValue={1}
            maximumValue={stops.length}
            step={1}
            value={position}
            onValueChange={handleSlide}
            minimumTrackTintColor={brand.orange}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={brand.orange}
            style={styles.slider}
          />
        </Column>
        {renderStepper(1, 'plus', 'packs.increase', stops.at(-1))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  slider: { height: MIN_TARGET_SIZE },
  stepper: { borderRadius: radius.pill },
});
