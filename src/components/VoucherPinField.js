import { useState } from 'react';
import { useFormat } from '../hooks/useFormat';
import { groupVoucherPin, parseVoucherPin } from '../lib/voucherPin';
import { VOUCHER_PIN_DIGIT_COUNT, normalizeDigits } from '../lib/contract';
import { Button, Sheet, TextField } from './ui';

export function VoucherPinField({ value, onChangeText, ...props }) {
  const { t } = useFormat();
  const digits = normalizeDigits(value);
  const counts = { typed: digits.length, total: VOUCHER_PIN_DIGIT_COUNT };
  const isInvalid = /\D/.test(digits) || digits.length > VOUCHER_PIN_DIGIT_COUNT;
  return (
    <TextField
      label={t('voucher.pin')}
      icon="hash"
      placeholder="0000 0000 0000 0000"
      inputMode="numeric"
      autoComplete="off"
      value={groupVoucherPin(digits)}
      onChangeText={onChangeText}
      hint={t('voucher.pinProgress', counts)}
      error={isInvalid && t('voucher.pinInvalid', counts)}
      {...props}
    />
  );
}

export function VoucherPinSheet({ submitLabel, onSubmit, onClose }) {
  const { t } = useFormat();
  const [text, setText] = useState('');
  const voucherPin = parseVoucherPin(text);
  return (
    <Sheet title={t('voucher.card')} onClose={onClose}>
      <VoucherPinField value={text} onChangeText={setText} autoFocus />
      <Button label={submitLabel} isDisabled={!voucherPin} onPress={() => onSubmit(voucherPin)} />
    </Sheet>
  );
}
