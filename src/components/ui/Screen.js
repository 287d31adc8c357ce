import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../theme';
import { ScreenHeader } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

/**
 * The frame of a screen: safe areas, a header, one scrolling column, and a `footer` that stays above
 * the keyboard. `header` replaces the ScreenHeader, which takes the remaining props. Pass
 * `isScrollable={false}` if the child is a list. `backdrop` is drawn behind everything.
 */
export function Screen({
  header,
  footer,
  backdrop,
  onRefresh,
  isScrollable = true,
  children,
  ...headerProps
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const safeArea = { paddingTop: insets.top, paddingBottom: headerProps.isTab ? 0 : insets.bottom };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {backdrop && <View style={StyleSheet.absoluteFill}>{backdrop}</View>}
      <View style={[styles.fill, safeArea]}>
        <View style={styles.header}>{header ?? <ScreenHeader {...headerProps} />}</View>
        {isScrollable ? (
          <ScrollView
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenStyles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

export const screenStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
  },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
