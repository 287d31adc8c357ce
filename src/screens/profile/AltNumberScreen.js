import { useState } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FactList } from '../../components/FactList';
import { PhoneNumberField } from '../../components/PhoneNumberField';
import { Button, Screen } from '../../components/ui';
import { useCodeRequest } from '../../hooks/useCodeRequest';
import { useFormat } from '../../hooks/useFormat';
import { requestAltNumberCode } from '../../lib/api/profileClient';

export function AltNumberScreen({ navigation }) {
  const { t } = useFormat();
  const [number, setNumber] = useState('');
  const request = useCodeRequest(
    () => requestAltNumberCode(number),
    (response) => navigation.navigate('AltNumberCode', { typedNumber: number, ...response }),
  );

  function handleChangeText(text) {
    setNumber(text);
    request.reset();
  }

  const facts = [
    { icon: 'message-square', tone: 'primary', text: t('profile.altNumberFacts.code') },
    { icon: 'lock', tone: 'primary', text: t('profile.altNumberFacts.noSignIn') },
  ];
  const footer = (
    <Button
      label={t('auth.sendCode')}
      isDisabled={!number.trim()}
      isLoading={request.isPending}
      onPress={request.mutate}
    />
  );
  return (
    <Screen title={t('profile.addAltNumber')} footer={footer}>
      <PhoneNumberField
        value={number}
        onChangeText={handleChangeText}
        error={request.error?.message}
        hasContactPicker
        autoFocus
      />
      <FactList facts={facts} />
      <DiscardGuard hasInput={number.trim() !== ''} />
    </Screen>
  );
}
