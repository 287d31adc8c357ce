import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { WALLET_PIN_DIGIT_COUNT } from '../../lib/contract';
import { playTapHaptic } from '../../lib/haptics';
import { brand, radius, spacing, useTheme } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DIGIT_ROWS = ['123', '456', '789'];

/** Collects a PIN without the system keyboard, calls `onComplete(pin)` and clears itself. */
export function PinPad({ onComplete, isLoading = false, isDisabled = false }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [pin, setPin] = useState('');

  function addDigit(digit) {
    playTapHaptic();
    const nextPin = pin + digit;
    setPin(nextPin.length < WALLET_PIN_DIGIT_COUNT ? nextPin : '');
    if (nextPin.length === WALLET_PIN_DIGIT_COUNT) onComplete(nextPin);
  }

  const renderKey = (digit) => (
    <Touchable
      key={digit}
      isDisabled={isLoading || isDisabled}
      onPress={() => addDigit(digit)}
      style={[styles.key, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Text variant="heading">{digit}</Text>
    </Touchable>
  );
  const dots = Array.from({ length: WALLET_PIN_DIGIT_COUNT }, (_, index) => (
    <View
      key={index}
      style={[styles.dot, index < pin.length ? styles.filledDot : { borderColor: colors.outline }]}
    />
  ));

  return (
    <Column gap="sm">
      <Row
        gap="lg"
        justify="center"
        accessible
        role="img"
        aria-label={t('common.pinProgress', { count: pin.length })}
        style={styles.dots}
      >
        {isLoading ? <ActivityIndicator color={colors.primary} aria-hidden /> : dots}
      </Row>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits}>{[...digits].map(renderKey)}</Row>
      ))}
      <Row>
        <View style={styles.key} />
        {renderKey('0')}
        <IconButton
          icon="delete"
          label={t('common.deleteDigit')}
          onPress={() => setPin(pin.slice(0, -1))}
          style={styles.key}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  dots: { height: 32, marginBottom: spacing.xs },
  dot: { width: 16, height: 16, borderWidth: 1.5, borderRadius: radius.pill },
  filledDot: { borderColor: brand.orange, backgroundColor: brand.orange },
  key: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
});
