import { StyleSheet, TextInput, View } from 'react-native';
import { normalizeDigits } from '../../lib/contract';
import { radius, useTheme } from '../../theme';
import { Row } from './Layout';
import { Text } from './Text';

/** Digit boxes under one transparent input, which keeps paste and SMS autofill working. */
export function CodeInput({ label, digitCount, value, onChange, hasError = false }) {
  const { colors, scheme } = useTheme();
  const handleChangeText = (text) =>
    onChange(normalizeDigits(text).replace(/\D/g, '').slice(0, digitCount));
  const getBorderColor = (index) => {
    if (index === value.length) return hasError ? colors.danger : colors.primary;
    return colors.outline;
  };
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: digitCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.card, borderColor: getBorderColor(index) },
            ]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={handleChangeText}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
