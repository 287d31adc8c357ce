import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { Icon, Text } from '../../components/ui';
import { useAnimatedFraction } from '../../components/ui/useAnimatedFraction';
import { getFillColor, radius, spacing, useTheme, withOpacity } from '../../theme';

const PLOT_HEIGHT = 116;
const MIN_BAR_HEIGHT = 3;
const UNSELECTED_OPACITY = 0.45;
const DRAG_THRESHOLD = 8;
const STEP_BY_ACTION = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_BY_ACTION).map((name) => ({ name }));

/** The spacers keep the pill above its bar and inside the chart. */
function Tooltip({ text, index, barCount }) {
  const { colors } = useTheme();
  return (
    <View style={styles.tooltipRow}>
      <View style={{ flex: index }} />
      <View style={[styles.tooltip, { backgroundColor: colors.text }]}>
        <Text variant="caption" tone="background">
          {text}
        </Text>
      </View>
      <View style={{ flex: barCount - 1 - index }} />
    </View>
  );
}

function Bars({ values, average, selectedIndex, tone }) {
  const { colors } = useTheme();
  const progress = useAnimatedFraction(1);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: progress.get() }] }));
  const maxValue = Math.max(...values);
  const toHeight = (value) => Math.max(MIN_BAR_HEIGHT, (value / maxValue) * PLOT_HEIGHT);
  const averageY = PLOT_HEIGHT - toHeight(average);

  function getBarColor(value, index) {
    if (index === selectedIndex) return getFillColor(tone);
    return value > 0 ? withOpacity(getFillColor(tone), UNSELECTED_OPACITY) : colors.border;
  }

  return (
    <View>
      <Animated.View style={[styles.bars, growthStyle]}>
        {values.map((value, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { height: toHeight(value), backgroundColor: getBarColor(value, index) },
            ]}
          />
        ))}
      </Animated.View>

      <Svg width="100%" height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
        <Line
          x1={0}
          x2="100%"
          y1={averageY}
          y2={averageY}
          stroke={colors.secondary}
          strokeOpacity={0.6}
          strokeDasharray="4 4"
        />
      </Svg>
    </View>
  );
}

/**
 * One bar for each of `values`, of which at least one is positive. A bar is narrower than a finger,
 * so the whole chart is one slider: a tap, a drag or a screen reader's swipe selects a bar.
 * `describeBar(index)` gives its text.
 */
export function BarChart({ label, values, average, tone, selectedIndex, onSelect, describeBar }) {
  const [width, setWidth] = useState(1);
  const lastIndex = values.length - 1;
  const selectIndex = (index) => onSelect(Math.min(lastIndex, Math.max(0, index)));
  const selectTouchedBar = ({ x }) => selectIndex(Math.floor((x / width) * values.length));
  const gesture = Gesture.Race(
    Gesture.Tap().runOnJS(true).onStart(selectTouchedBar),
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectTouchedBar),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // On iOS, role="slider" sets no adjustable trait, so VoiceOver would send no swipes.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={describeBar(selectedIndex)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + STEP_BY_ACTION[nativeEvent.actionName])
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Tooltip text={describeBar(selectedIndex)} index={selectedIndex} barCount={values.length} />
        <Bars
          key={tone}
          values={values}
          average={average}
          selectedIndex={selectedIndex}
          tone={tone}
        />
      </View>
    </GestureDetector>
  );
}

export function EmptyChart({ message }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.emptyChart, { borderColor: colors.outline }]}>
      <Icon name="bar-chart-2" size={26} tone="secondary" />
      <Text variant="secondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltipRow: { flexDirection: 'row', marginBottom: spacing.sm },
  tooltip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    height: PLOT_HEIGHT,
    transformOrigin: 'bottom',
  },
  emptyChart: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: PLOT_HEIGHT,
    borderBottomWidth: 1,
  },
  bar: { flex: 1, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
