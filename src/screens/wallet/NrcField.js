import { TextField } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { normalizeDigits } from '../../lib/contract';

/** The digits that end a national registration card's number. Extra digits are an error, not cut off. */
export function NrcField({ digitCount, value, onChange }) {
  const { t } = useFormat();
  const hint = t('wallet.nrc.hint', { digitCount });
  const handleChangeText = (text) => onChange(normalizeDigits(text).replace(/\D/g, ''));
  return (
    <TextField
      label={t('wallet.nrc.label')}
      hint={hint}
      error={value.length > digitCount && hint}
      icon="credit-card"
      placeholder={'0'.repeat(digitCount)}
      inputMode="numeric"
      autoComplete="off"
      value={value}
      onChangeText={handleChangeText}
    />
  );
}
