import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { radius, spacing, useTheme } from '../../theme';
import { Text } from './Text';

const VISIBLE_MS = 2500;

const useToastStore = create(() => ({ message: null }));
let hideTimeout;

/** Confirms a small action, such as a copy. */
export function showToast(message) {
  AccessibilityInfo.announceForAccessibility(message);
  useToastStore.setState({ message });
  clearTimeout(hideTimeout);
  hideTimeout = setTimeout(() => useToastStore.setState({ message: null }), VISIBLE_MS);
}

export function Toast() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const message = useToastStore((state) => state.message);
  if (!message) return null;
  return (
    <View style={[styles.toast, { top: insets.top + spacing.md, backgroundColor: colors.text }]}>
      <Text variant="strong" tone="background" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '88%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
});
