import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing, useTheme } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Toast } from './Toast';

const ENTRY_OFFSET = 80;

/**
 * A bottom sheet that is open while it is rendered. `isLocked` keeps it open during a request.
 * `footer` stays in view below the scrolling content.
 * With `isScrollable={false}` it takes most of the height, for a child that is a list.
 */
export function Sheet({ title, onClose, isLocked = false, isScrollable = true, footer, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: 200 })), [offset]);

  const requestClose = () => !isLocked && onClose();
  const panelStyle = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
    flex: isScrollable ? undefined : 8,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { backgroundColor: colors.overlay }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={[styles.backdrop, { marginTop: insets.top }]}
        />
        <Animated.View style={[styles.panel, panelStyle, entryStyle]}>
          <Row justify="space-between" style={styles.header}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <IconButton
              icon="x"
              tone="secondary"
              label={t('common.close')}
              isDisabled={isLocked}
              onPress={onClose}
            />
          </Row>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <Column isFlexible style={styles.content}>
              {children}
            </Column>
          )}
          {footer && <Column style={styles.footer}>{footer}</Column>}
        </Animated.View>
        <Toast />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  backdrop: { flex: 1, minHeight: spacing.xl },
  panel: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { paddingTop: spacing.md, paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.sm },
});
