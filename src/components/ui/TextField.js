import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { MAX_FONT_SCALE, getTextStyle, radius, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A labelled input. `error` (text) replaces `hint`. Other props go to the TextInput. */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  hint,
  error,
  value,
  onBlur,
  ...props
}) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.outline;
  // A line height on an input shifts its text on iOS.
  const { fontFamily } = getTextStyle(
    value ? 'rowTitle' : 'body',
    value || (props.placeholder ?? ''),
  );

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="strong" tone="secondary">
          {label}
        </Text>
      )}
      <Row
        gap={null}
        style={[
          styles.frame,
          { backgroundColor: colors.card, borderColor: error ? colors.danger : idleBorderColor },
        ]}
      >
        {icon && <Icon name={icon} size={18} tone="secondary" />}
        <TextInput
          aria-label={label}
          value={value}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.primary}
          autoCorrect={false}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            { fontFamily, color: colors.text, paddingLeft: icon ? spacing.md : 0 },
          ]}
          {...props}
        />
        {trailing}
      </Row>
      {Boolean(error || hint) && (
        <Text
          variant="secondary"
          tone={error ? 'danger' : undefined}
          role={error ? 'alert' : undefined}
        >
          {error || hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingLeft: spacing.md + 2,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingVertical: 0,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
