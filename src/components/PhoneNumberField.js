import { useFormat } from '../hooks/useFormat';
import { nativeModules } from '../lib/nativeModules';
import { Badge, IconButton, TextField, showToast } from './ui';

/**
 * A number as typed; only the server parses it. `lookup`, from useOperatorLookup, adds the operator
 * or the reason why the number is not valid.
 */
export function PhoneNumberField({
  lookup,
  error,
  hasContactPicker = false,
  onChangeText,
  ...props
}) {
  const { t } = useFormat();

  async function pickContact() {
    try {
      const number = await nativeModules.pickContactNumber();
      if (number) onChangeText(number);
    } catch {
      showToast(t('common.contactsUnavailable'));
    }
  }

  const trailing = (
    <>
      {lookup?.recipient && (
        <Badge
          label={lookup.recipient.operator}
          style={{ marginRight: hasContactPicker ? 0 : 8 }}
        />
      )}
      {hasContactPicker && (
        <IconButton
          icon="book-open"
          tone="primary"
          label={t('common.pickContact')}
          onPress={pickContact}
        />
      )}
    </>
  );
  return (
    <TextField
      label={t('common.phoneNumber')}
      icon={lookup ? undefined : 'smartphone'}
      placeholder="09"
      inputMode="tel"
      error={error ?? lookup?.error?.message}
      trailing={trailing}
      onChangeText={onChangeText}
      {...props}
    />
  );
}
